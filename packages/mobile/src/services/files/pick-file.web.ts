import { getDocumentAsync } from 'expo-document-picker';
import { fromBrowserFile } from './browser-file';
import type { PickedFile } from './types';

/** Call it within a tap: browsers open the picker only there. */
export async function pickFile(): Promise<PickedFile | null> {
  // By default the picker would first read the whole file into a base64 string.
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  URL.revokeObjectURL(asset.uri);
  return fromBrowserFile(asset.file);
}
