import { safeFileName } from './file-name';
import { FILE_TYPES, type OutgoingFile } from './types';

/** Browsers start to read a download some time after the click. */
const KEEP_URL_MS = 60_000;

/** Downloads the file. */
export async function shareFile({ name, kind, content }: OutgoingFile): Promise<void> {
  const parts: BlobPart[] = [];
  const append = (chunk: string) =>
    parts.push(Uint8Array.from(atob(chunk), (byte) => byte.charCodeAt(0)));
  const whole = typeof content === 'string' ? content : await content(append);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob(whole ? [whole] : parts, { type: FILE_TYPES[kind].mimeType }),
  );
  link.download = safeFileName(name, kind);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS);
}
