import { MAX_FILE_BYTES } from '@musical-eq/audio/messages';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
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
    // `File.copy` copies as many bytes as the source's size, which for a pipe is 0.
    await copyAsync({ from: uri, to: copy.uri });
    return copy;
  } catch (error) {
    remove(copy);
    throw error;
  }
}

/** The size is the copy's, since a provider may state none, or a wrong one. */
const fromCopy = (name: string, copy: File): PickedFile => ({
  name,
  sizeBytes: copy.size,
  uri: copy.uri,
  ...readersOf(() => copy),
  release: () => remove(copy),
});

/**
 * Null if the user cancels. There is no filter, as it would hide files with no extension.
 *
 * Android's picker would copy the file on the UI thread, so it is copied here. From a cloud drive
 * that can take long: `onFetching` is told when it starts.
 */
export async function pickFile(onFetching?: (name: string) => void): Promise<PickedFile | null> {
  // Copies from earlier runs of the app have no owner left to release them.
  if (pickCount === 0) remove(copies());
  const copyName = String(++pickCount);
  const pickerCopies = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: pickerCopies });
  if (!assets) return null;
  const [{ name, uri, size = 0 }] = assets;
  if (pickerCopies) return fromCopy(name, new File(uri));

  // It will be refused for its size, unread.
  if (size > MAX_FILE_BYTES)
    return {
      name,
      sizeBytes: size,
      uri,
      ...readersOf(() => new File(uri)),
      release: () => undefined,
    };
  onFetching?.(name);
  return fromCopy(name, await copyToCache(uri, copyName));
}
