export const MAX_PRESET_NAME_LENGTH = 40;

export type NameProblem = 'empty' | 'tooLong' | 'taken';

/** A name as it is stored: on one line, with no outer spaces, and its accents composed. */
export const tidyName = (typed: string): string =>
  typed
    .normalize()
    .replace(/[\p{Cc}\u2028\u2029]+/gu, ' ')
    .trim();

/** Upper case first, so that "ß" meets "SS". */
const fold = (text: string): string => text.toUpperCase().toLowerCase();

/** Names that look alike but for their case or spacing have the same identity. */
const identity = (name: string): string =>
  fold(tidyName(name.replace(/\p{Cf}/gu, '')))
    .normalize()
    .replace(/\s+/g, ' ');

export function nameProblem(typed: string, otherNames: string[]): NameProblem | null {
  const wanted = identity(typed);
  if (!wanted) return 'empty';
  if ([...tidyName(typed)].length > MAX_PRESET_NAME_LENGTH) return 'tooLong';
  return otherNames.some((name) => identity(name) === wanted) ? 'taken' : null;
}

/** Takes the name if it is free, else counts on: "Name 2", "Name 3" and so on, cut to fit. */
function claim(name: string, taken: Set<string>): string {
  // A longer number, as in "Kick 808", is part of the name.
  const [, stem = name, count = 1] = /^(.+) (\d{1,2})$/.exec(name) ?? [];
  let free = name;
  for (let n = Number(count) + 1; taken.has(identity(free)); n++) {
    const room = MAX_PRESET_NAME_LENGTH - ` ${n}`.length;
    free = `${[...stem].slice(0, room).join('').trimEnd()} ${n}`;
  }
  taken.add(identity(free));
  return free;
}

export const freeName = (name: string, otherNames: string[]): string =>
  claim(name, new Set(otherNames.map(identity)));

/** Numbers each later holder of a name, as when two tabs have saved under the same one. */
export function withDistinctNames<T extends { name: string }>(items: T[]): T[] {
  const taken = new Set<string>();
  return items.map((item) => {
    const name = claim(item.name, taken);
    return name === item.name ? item : { ...item, name };
  });
}

const searchable = (text: string): string =>
  fold(text)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\u2010-\u2015'’-]/g, '')
    .replace(/ς/g, 'σ');

/** A test for texts that hold every word of the query, whatever their case, accents and hyphens. */
export function matcher(query: string): (text: string) => boolean {
  const words = searchable(query).split(/\s+/).filter(Boolean);
  return (text) => words.every((word) => searchable(text).includes(word));
}
