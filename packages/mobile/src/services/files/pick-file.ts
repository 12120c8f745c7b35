import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';
import type { PickedFile } from './types';

let swept = false;

/** The picker's copies from earlier runs of the app have no owner left to release them. */
function sweepOldCopies() {
  if (swept) return;
  swept = true;
  const copies = new Directory(Paths.cache, 'DocumentPicker');
  if (copies.exists) copies.delete();
}

/** Null if the user cancels. There is no filter, as it would hide files with no extension. */
export async function pickFile(): Promise<PickedFile | null> {
  sweepOldCopies();
  const { assets } = await getDocumentAsync();
  if (!assets) return null;
  const [{ name, uri }] = assets;
  const copy = new File(uri);
  return {
    name,
    sizeBytes: copy.size,
    readText: () => copy.text(),
    // Only the legacy API encodes a range natively; in Hermes that would block the UI.
    readBase64: (position, length) =>
      readAsStringAsync(uri, { encoding: 'base64', position, length }),
    release() {
      if (copy.exists) copy.delete();
    },
  };
}
