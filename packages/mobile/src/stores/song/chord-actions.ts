import { MAX_TRACK_MINUTES, type TimeSpan } from '@musical-eq/audio/messages';
import { clamp, followsChords, isResonator, updateBands, type BandPatch } from '@musical-eq/core';
import i18next from 'i18next';
import { editedEq, editEq } from '../eq/eq-actions';
import { notify } from '../view/notice-store';
import { replaceSpan, type ChordSpan } from './chord-choices';
import { editSong } from './song-actions';
import { currentSong } from './song-store';

const onAnyTrack = (sec: number) => clamp(sec, 0, 60 * MAX_TRACK_MINUTES);

/** Sets the chord of each span, as one undo step. For `run`, see `asUndoStep`. */
export function chooseChords(spans: ChordSpan[], run?: string) {
  const chords = spans
    .map(({ fromSec, toSec, notes }) => ({
      fromSec: onAnyTrack(fromSec),
      toSec: onAnyTrack(toSec),
      notes,
    }))
    .filter(({ fromSec, toSec }) => fromSec < toSec)
    .reduce((chosen, span) => replaceSpan(chosen, span, span), currentSong().chords);
  editSong({ chords }, run);
}

/** Returns a stretch of the song to its detected chords, as one undo step. */
export const dropChordChoices = (span: TimeSpan) =>
  editSong({ chords: replaceSpan(currentSong().chords, span) });

/** Makes every resonator follow the chords, as one undo step. */
export const giveChordsToResonators = (patch?: BandPatch) =>
  editEq((eq) => {
    const patches = eq.bands
      .filter(isResonator)
      .map(({ index }) => [index, { ...patch, follows: 'chords' }] as const);
    return updateBands(eq, Object.fromEntries(patches));
  });

/** Says so if the user has given the song chords, and its resonators don't play them. */
export function offerChordsToResonators() {
  const { chords, usesSecondHarmony } = currentSong();
  const arePlayed = editedEq().bands.filter(isResonator).every(followsChords);
  if (arePlayed || (chords.length === 0 && !usesSecondHarmony)) return;
  notify(i18next.t('chords:followsKey'), 'info', {
    label: i18next.t('chords:follow'),
    run: () => giveChordsToResonators(),
    topic: 'eq',
  });
}
