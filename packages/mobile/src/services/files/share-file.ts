import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from './file-name';
import { requireRoom } from './room';
import { FILE_TYPES, type OutgoingFile } from './types';

/** Writes a file in the app's cache, and offers it in the share sheet. */
export async function shareFile({
  name,
  kind,
  content,
  expectedBytes = 0,
}: OutgoingFile): Promise<void> {
  // The app that takes a file may read it after the sheet closes, so it stays until the next one.
  const folder = new Directory(Paths.cache, `outgoing-${kind}`);
  if (folder.exists) folder.delete();
  folder.create();
  // Joined as a path, a name would keep its [ and ], which Android refuses in an address.
  const file = new File(`${folder.uri}/${encodeURIComponent(safeFileName(name, kind))}`);
  if (expectedBytes > 0) requireRoom(expectedBytes);
  file.create();

  // On iOS an append that fails ends the app, and other apps can take the room at any time.
  let writtenBytes = 0;
  function append(base64: string) {
    const endBytes = writtenBytes + (3 * base64.length) / 4;
    requireRoom(Math.max(expectedBytes, endBytes), writtenBytes);
    file.write(base64, { encoding: 'base64', append: true });
    writtenBytes = endBytes;
  }

  try {
    if (typeof content === 'string') file.write(content);
    else await content(append);
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, FILE_TYPES[kind]);
}
