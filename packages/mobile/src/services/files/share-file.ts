import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from './file-name';
import { FILE_TYPES, type OutgoingFile } from './types';

/** Writes a file in the app's cache, and offers it in the share sheet. */
export async function shareFile({ name, kind, content }: OutgoingFile): Promise<void> {
  // The app that takes a file may read it after the sheet closes, so it stays until the next one.
  const folder = new Directory(Paths.cache, `outgoing-${kind}`);
  if (folder.exists) folder.delete();
  folder.create();
  // Joined as a path, a name would keep its [ and ], which Android refuses in an address.
  const file = new File(`${folder.uri}/${encodeURIComponent(safeFileName(name, kind))}`);
  file.create();
  try {
    if (typeof content === 'string') file.write(content);
    else await content((chunk) => file.write(chunk, { encoding: 'base64', append: true }));
  } catch (error) {
    file.delete();
    throw error;
  }
  await shareAsync(file.uri, FILE_TYPES[kind]);
}
