// Release 0.2.0 knew a song by its file's size and name, and stored its slots whole, whether they
// were detected or chosen. Such a record keeps its id until its file is next opened.
import type { Keys, TimelineChange } from '@musical-eq/core';
import type { FileIdentity } from '../../services/files/types';
import { choicesFor, keyOf, type KeyChoices } from '../song/key-choices';

export const v2IdOf = ({ name, sizeBytes }: FileIdentity) => `${sizeBytes} ${name.normalize()}`;

export function fileOfV2Id(id: string): FileIdentity | null {
  const [, size, name] = /^(\d+) ([^]*)$/.exec(id) ?? [];
  return size ? { name, sizeBytes: Number(size) } : null;
}

/** Detected keys are fixed like chosen ones, so the song sounds the same with a newer detector. */
export function choicesFromV2(
  keys: Keys,
  timeline: TimelineChange[],
  keySource: unknown,
): KeyChoices {
  const choices = choicesFor(keys, timeline);
  if (keySource === 'default') {
    const { scale } = keys.scaleSlots[0];
    const slots = choices.slots.map(({ slot, label = '', amounts }) => ({ slot, label, amounts }));
    return {
      ...choices,
      slots,
      timeline: null,
      inherited: { ...keyOf(scale), tuningA4Hz: scale.tuningA4Hz },
    };
  }
  const wasDetected = keySource === 'detected';
  const slots = choices.slots.map((each) =>
    each.key ? { ...each, key: { ...each.key, wasDetected } } : each,
  );
  return { ...choices, slots };
}
