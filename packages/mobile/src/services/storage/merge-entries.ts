import { dequal } from 'dequal/lite';

export interface Versions<T> {
  /** What was stored when this tab last looked. */
  base: T;
  ours: T;
  theirs: T;
}

/** Takes another tab's list, and does to it what this tab has added, changed and deleted. */
export function mergeEntries<E>({ base, ours, theirs }: Versions<E[]>, idOf: (entry: E) => string) {
  const byId = (entries: E[]) => new Map(entries.map((entry) => [idOf(entry), entry]));
  const [before, mine, merged] = [byId(base), byId(ours), byId(theirs)];
  for (const [id, entry] of before) {
    if (!mine.has(id) && dequal(entry, merged.get(id))) merged.delete(id);
  }
  for (const [id, entry] of mine) if (!dequal(entry, before.get(id))) merged.set(id, entry);
  return [...merged.values()];
}
