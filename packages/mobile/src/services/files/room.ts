import { Paths } from 'expo-file-system';
import i18next from 'i18next';
import { NoRoomError } from './types';

const MEGABYTE = 1e6;
/** Left free for the system, and for the app's own saves. */
const RESERVE_BYTES = 20 * MEGABYTE;

/** Throws unless the rest of a file of `sizeBytes` fits in the phone's storage. */
export function requireRoom(sizeBytes: number, writtenBytes = 0): void {
  const missingBytes = sizeBytes - writtenBytes + RESERVE_BYTES - Paths.availableDiskSpace;
  if (missingBytes <= 0) return;
  const [size, missing] = [sizeBytes, missingBytes].map((bytes) => Math.ceil(bytes / MEGABYTE));
  throw new NoRoomError(i18next.t('common:noRoom', { size, missing }));
}
