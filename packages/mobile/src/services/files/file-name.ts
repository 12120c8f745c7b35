/** File systems take 255 bytes, and a character has up to four. */
const MAX_CHARACTERS = 60;

/** Path separators, what Windows forbids, control codes, and marks that reorder text. */
const UNSAFE = /[/\\:*?"<>|\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu;

/** A name that any system takes as one visible file. Letters of every script stay as they are. */
export function safeFileName(text: string, extension: string): string {
  const safe = text
    .normalize()
    .replace(UNSAFE, '_')
    .replace(/^[.\s]+/, '');
  const stem = [...safe].slice(0, MAX_CHARACTERS).join('').trimEnd();
  return `${stem || '_'}.${extension}`;
}
