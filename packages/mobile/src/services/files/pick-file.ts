import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { readersOf } from './local-file';
import type { PickedFile } from './types';

/** Where iOS's picker puts its copies. Android's go there too. */
const copies = () => new Directory(Paths.cache, 'DocumentPicker');

let pickCount = 0;

function remove(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

/** A provider's file may be a stream that can't seek, so it is read through a copy. */
async function copyToCache(uri: string, name: string): Promise<File> {
  copies().create({ idempotent: true });
  const copy = new File(copies(), name);
  try {
    await new File(uri).copy(copy);
    return copy;
  } catch (error) {
    remove(copy);
    throw error;
  }
}

/**
 * Null if the user cancels. There is no filter, as it would hide files with no extension.
 *
 * Android's picker would copy the file on the UI thread. So it is copied here, at its first read,
 * and a file that is refused for its size is never copied.
 */
export async function pickFile(): Promise<PickedFile | null> {
  // Copies from earlier runs of the app have no owner left to release them.
  if (pickCount === 0) remove(copies());
  const copyName = String(++pickCount);
  const pickerCopies = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: pickerCopies });
  if (!assets) return null;
  const [{ name, uri, size }] = assets;

  let copy = pickerCopies ? new File(uri) : null;
  let copying = copy && Promise.resolve(copy);
  const copied = () => (copying ??= copyToCache(uri, copyName).then((file) => (copy = file)));
  return {
    name,
    // A cloud provider may not know the size.
    sizeBytes: size || (await copied()).size,
    get uri() {
      return copy?.uri ?? uri;
    },
    ...readersOf(copied),
    // A copy that failed has removed itself.
    release: () => void copying?.then(remove, () => undefined),
  };
}
