import { CONCERT_A4_HZ, formatClock, formatHz, LOW_CONFIDENCE, type Scale } from '@musical-eq/core';
import { dequal } from 'dequal/lite';
import i18next from 'i18next';
import { keyName } from '../../locales/key-name';
import { keyOf } from '../song/key-choices';
import { editSong } from '../song/song-actions';
import { songHarmony, type SongHarmony } from '../song/song-harmony';
import { currentSong } from '../song/song-store';
import { notify } from '../view/notice-store';

function describeKeys({ scaleSlots, timeline }: SongHarmony, confidence: number): string {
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

const keyAndTuning = (scale: Scale) => ({ key: keyOf(scale), tuningA4Hz: scale.tuningA4Hz });

function chooseForWholeSong(scale: Scale) {
  const [first, ...others] = currentSong().slots;
  editSong({
    slots: [{ ...first, ...keyAndTuning(scale) }, ...others],
    timeline: currentSong().timeline ?? [],
  });
}

/** Says which keys were found. It offers the previous song's key, in case this is a stem of it. */
export function announceDetectedKeys(confidence: number) {
  const { inherited, slots } = currentSong();
  const harmony = songHarmony();
  if (slots[harmony.activeSlot].key) return;
  const { timeline, scaleSlots } = harmony;
  const differs =
    inherited &&
    (timeline.length > 0 || !dequal(keyAndTuning(inherited), keyAndTuning(scaleSlots[0].scale)));
  const offer = differs
    ? {
        label: i18next.t('analysis:found.usePrevious', { key: keyName(inherited) }),
        run: () => chooseForWholeSong(inherited),
      }
    : undefined;
  notify(describeKeys(harmony, confidence), 'info', offer);
}
