import type { File } from 'expo-file-system';
import { readAsStringAsync } from 'expo-file-system/legacy';

/** The ways to read a file in the app's own storage, which may still be on its way there. */
export const readersOf = (local: () => File | Promise<File>) => ({
  readText: async () => (await local()).text(),
  // Only the legacy API encodes a range natively; in Hermes that would block the UI.
  readBase64: async (position: number, length: number) =>
    readAsStringAsync((await local()).uri, { encoding: 'base64', position, length }),
});
