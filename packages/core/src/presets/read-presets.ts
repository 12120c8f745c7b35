import * as v from 'valibot';
import { InvalidStateError, readState } from '../state';
import type { Preset } from './preset';

/** Android's storage can write a value of 2 MiB or more, but never read it back. */
export const MAX_PRESETS_BYTES = 1_900_000;

const storedPreset = v.object({
  id: v.string(),
  name: v.pipe(v.string(), v.nonEmpty()),
  category: v.string(),
  createdAt: v.string(),
  updatedAt: v.string(),
  state: v.unknown(),
});

/** Reads the stored list. One bad preset doesn't cost the others: `complete` is then false. */
export function readPresets(json: unknown): { presets: Preset[]; complete: boolean } {
  const entries = v.parse(v.array(v.unknown()), json);
  const presets = new Map<string, Preset>();
  let intact = 0;
  for (const entry of entries) {
    if (!v.is(storedPreset, entry) || presets.has(entry.id)) continue;
    try {
      const { state, warnings } = readState(entry.state);
      presets.set(entry.id, { ...entry, factory: false, state });
      if (warnings.length === 0) intact++;
    } catch (error) {
      if (!(error instanceof InvalidStateError)) throw error;
    }
  }
  return { presets: [...presets.values()], complete: intact === entries.length };
}
