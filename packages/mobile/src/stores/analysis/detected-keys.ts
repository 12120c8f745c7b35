import {
  activeScale,
  CONCERT_A4_HZ,
  formatClock,
  formatHz,
  LOW_CONFIDENCE,
  planKeys,
} from '@musical-eq/core';
import { dequal } from 'dequal/lite';
import i18next from 'i18next';
import { keyName } from '../../locales/key-name';
import { useAnalysisStore } from './analysis-store';
import { notify } from '../view/notice-store';
import { editSong, setDetectedKeys, withKey } from '../song/song-actions';
import { currentSong, type Song } from '../song/song-store';

/** Gives the song the keys that its analysis found, if it has none yet. Returns whether it did. */
export function applyDetectedKeys(): boolean {
  const { summary } = useAnalysisStore.getState();
  const song = currentSong();
  if (song.keySource !== 'default' || !summary?.sections.length) return false;
  const { keys, ...rest } = planKeys(summary);
  return setDetectedKeys(song.id, {
    keys: keys.map(({ root, mode }) => ({ root, type: mode })),
    ...rest,
  });
}

function describeKeys({ scaleSlots, timeline }: Song): string {
  const confidence = useAnalysisStore.getState().summary?.sections[0].confidence ?? 0;
  const { scale } = scaleSlots[0];
  const key = keyName(scale);
  const [change] = timeline;
  const keys = i18next.t(change ? 'analysis:found.keys' : 'analysis:found.key', {
    key: confidence < LOW_CONFIDENCE ? i18next.t('analysis:found.guess', { key }) : key,
    next: change && keyName(scaleSlots[change.slot].scale),
    time: change && formatClock(change.atSec),
  });
  if (scale.tuningA4Hz === CONCERT_A4_HZ) return keys;
  return i18next.t('analysis:found.tuned', { keys, hz: formatHz(scale.tuningA4Hz) });
}

/** Takes back, as a choice, what the analysis changed. All else stays as it is now. */
function keepPreviousKeys(previous: Song, detected: Song) {
  const song = previous.scaleSlots
    .filter(({ slot, scale }) => scale !== detected.scaleSlots[slot].scale)
    .reduce((each, { slot, scale }) => withKey(each, slot, scale), currentSong());
  const timeline = song.timeline === detected.timeline ? previous.timeline : song.timeline;
  editSong({ scaleSlots: song.scaleSlots, timeline, keySource: 'chosen' });
}

/** Applies a new analysis, and offers the way back for a stem of the song that was open before. */
export function announceDetectedKeys() {
  const previous = currentSong();
  if (!applyDetectedKeys()) return;
  const song = currentSong();
  const keep = {
    label: i18next.t('analysis:found.keep', { key: keyName(activeScale(previous)) }),
    run: () => keepPreviousKeys(previous, song),
  };
  const isSame = dequal(song.scaleSlots, previous.scaleSlots) && song.timeline.length === 0;
  notify(describeKeys(song), 'info', isSame ? undefined : keep);
}
