// Copies of opened songs, in the cache folder, which the system may empty.
import { Directory, File, Paths } from 'expo-file-system';
import { readersOf } from './local-file';
import type { FileIdentity, PickedFile } from './types';

const folder = () => new Directory(Paths.cache, 'songs');

/** A song's own name may be too long for a file name, or hold a slash. */
function copyOf({ name, sizeBytes, audioHash = '' }: FileIdentity) {
  const hash = [...name.normalize()].reduce(
    (sum, char) => (sum * 31 + char.charCodeAt(0)) >>> 0,
    0,
  );
  return new File(folder(), `${sizeBytes}-${hash}${audioHash}`);
}

export async function findCopy(identity: FileIdentity): Promise<PickedFile | null> {
  const copy = copyOf(identity);
  // A copy of another size was cut short.
  if (!copy.exists || copy.size !== identity.sizeBytes) return null;
  return { ...identity, uri: copy.uri, ...readersOf(() => copy), release: () => undefined };
}

export async function keepOnlyCopies(identities: FileIdentity[]) {
  const kept = new Set(identities.map((identity) => copyOf(identity).name));
  for (const entry of folder().exists ? folder().list() : []) {
    if (!kept.has(entry.name)) entry.delete();
  }
}

export async function storeCopy(file: PickedFile, identity: FileIdentity = file) {
  if (!('uri' in file)) return;
  folder().create({ idempotent: true });
  await new File(file.uri).copy(copyOf(identity), { overwrite: true });
}
