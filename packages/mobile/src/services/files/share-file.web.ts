import { safeFileName } from './file-name';
import { FILE_TYPES, type OutgoingFile } from './types';

/** Browsers start to read a download some time after the click. */
const KEEP_URL_MS = 60_000;

function refuseChunks() {
  throw new Error('A download is made from one Blob, not from chunks');
}

/** Downloads the file. */
export async function shareFile({ name, kind, content }: OutgoingFile): Promise<void> {
  const whole = typeof content === 'string' ? content : await content(refuseChunks);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new Blob(whole ? [whole] : [], { type: FILE_TYPES[kind].mimeType }),
  );
  link.download = safeFileName(name, kind);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS);
}
