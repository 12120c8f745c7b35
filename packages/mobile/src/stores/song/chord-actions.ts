import { MAX_TRACK_MINUTES, type TimeSpan } from '@musical-eq/audio/messages';
import { clamp } from '@musical-eq/core';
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
