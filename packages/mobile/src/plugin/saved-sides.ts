// The plugin's state has only the EQ that is heard. The plugin keeps the rest of A/B for the editor,
// whose stores end each time that it closes.
import type { Eq } from '@musical-eq/core';
import { dequal } from 'dequal/lite';
import * as v from 'valibot';
import { onlySide, sideOf, useEqStore, type AbSides } from '../stores/eq/eq-store';
import { readSongRecord } from '../stores/stored/song-record';

/** Null if there is nothing to keep. */
function withoutHeardEq(sides: AbSides) {
  const { origin } = sideOf(sides);
  return origin || sides.B ? { ...sides, [sides.side]: { origin } } : null;
}

export const onSidesChange = (save: (sides: unknown) => void) =>
  useEqStore.subscribe((now, before) => {
    if (!dequal(withoutHeardEq(now), withoutHeardEq(before))) save(withoutHeardEq(now));
  });

const savedSchema = v.object({
  side: v.picklist(['A', 'B']),
  A: v.looseObject({}),
  B: v.nullable(v.looseObject({})),
});

/** A host's project may be damaged, so the sides are checked as a stored song's are. */
export function readSides(saved: unknown, eq: Eq): AbSides {
  const plain = onlySide({ eq, origin: null });
  if (!v.is(savedSchema, saved)) return plain;
  const sides = { ...saved, [saved.side]: { ...saved[saved.side], eq } };
  const warn = () => console.warn('Part of the saved A/B could not be read');
  return readSongRecord({ version: 3, song: { id: '' }, sides }, warn).sides ?? plain;
}
