import { dequal } from 'dequal/lite';

export interface Versions<T> {
  /** The version that both of the others were made from. */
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

export interface MergeRules {
  /** Fields whose parts make no sense apart. */
  whole: string[];
  /** The lists that are merged entry by entry, and the number that names and orders the entries. */
  lists: Partial<Record<string, string>>;
  /** Fields that have a merge of their own. */
  custom: Partial<Record<string, (versions: Versions<never>) => unknown>>;
}

type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function mergeField(versions: Versions<unknown>, name: string, rules: MergeRules): unknown {
  const { base, ours, theirs } = versions;
  if (dequal(ours, base)) return theirs;
  if (dequal(theirs, base) || rules.whole.includes(name)) return ours;
  const custom = rules.custom[name];
  if (custom) return custom(versions as Versions<never>);
  const idField = rules.lists[name];
  if (idField && [base, ours, theirs].every(Array.isArray)) {
    const [before, mine, others] = [base, ours, theirs].map(
      (list) => new Map((list as Fields[]).map((entry) => [Number(entry[idField]), entry])),
    );
    return [...new Set([...mine.keys(), ...others.keys()])]
      .sort((a, b) => a - b)
      .map((id) => ({ base: before.get(id), ours: mine.get(id), theirs: others.get(id) }))
      .flatMap((entry) => mergeField(entry, '', rules) ?? []);
  }
  if (!isFields(base) || !isFields(ours) || !isFields(theirs)) return ours;
  const merged = Object.keys({ ...theirs, ...ours }).map((field) => [
    field,
    mergeField({ base: base[field], ours: ours[field], theirs: theirs[field] }, field, rules),
  ]);
  return Object.fromEntries(merged.filter(([, value]) => value !== undefined));
}

/** Three-way merge, field by field at any depth. Where both changed a field, `ours` wins. */
export const mergeChanges = <T>(versions: Versions<T>, rules: MergeRules) =>
  mergeField(versions, '', rules) as T;
