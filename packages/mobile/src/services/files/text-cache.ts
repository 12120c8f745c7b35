// Texts that can be made again, in the cache folder, which the system may empty.
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.cache, 'texts');

export async function readCachedText(name: string) {
  const file = new File(folder(), encodeURIComponent(name));
  return file.exists ? file.text() : undefined;
}

export async function writeCachedText(name: string, text: string) {
  folder().create({ idempotent: true });
  new File(folder(), encodeURIComponent(name)).write(text);
}
