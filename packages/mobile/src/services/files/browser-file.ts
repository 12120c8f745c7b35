import type { PickedFile } from './types';

/** A file that was picked or dropped in a browser. */
export const fromBrowserFile = (file: File): PickedFile => ({
  name: file.name,
  sizeBytes: file.size,
  blob: file,
  readText: () => file.text(),
  release: () => undefined,
});
