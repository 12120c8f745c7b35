import {
  MAX_FILE_BYTES,
  MAX_TRACK_MINUTES,
  type TrackRole,
  type TrackSource,
} from '@musical-eq/audio/messages';
import i18next from 'i18next';
import { Platform } from 'react-native';
import { showOpening, trackName, type OpenedTrack } from './player-store';
import { notify } from '../view/notice-store';
import { pickFile, type PickedFile } from '../../services/files';
import { runJob, type FailedJob } from '../../services/audio/jobs';

const fileKeys = new WeakMap<PickedFile, string>();

/** The audio hash would not do: files with the same sound may have different tags. */
function keyOf(file: PickedFile): string {
  const key = fileKeys.get(file) ?? `${Date.now()}-${Math.random()}`;
  fileKeys.set(file, key);
  return key;
}

function sourceOf(file: PickedFile | null): TrackSource {
  if (!file) return { kind: 'demo' };
  if ('blob' in file) return { kind: 'blob', blob: file.blob };
  // Only iOS replaces its page in ordinary use: see renew-after-background.ts.
  const keepAs = Platform.OS === 'ios' ? keyOf(file) : undefined;
  return { kind: 'chunks', sizeBytes: file.sizeBytes, keepAs };
}

export function reportOpenFailure(
  { code, format }: Omit<FailedJob, 'type'>,
  file: PickedFile | null,
) {
  if (code === 'cancelled') return;
  const cause = code === 'noTrack' || code === 'unwritable' ? 'unexpected' : code;
  const message = i18next.t(`player:openErrors.${cause}`, {
    name: trackName(file),
    format,
    minutes: MAX_TRACK_MINUTES,
    gigabytes: MAX_FILE_BYTES / 2 ** 30,
  });
  notify(message, 'error');
}

/** Gives the host a file, or the demo loop for null. If that fails, it tells the user why. */
export async function openInHost(
  role: TrackRole,
  file: PickedFile | null,
  signal?: AbortSignal,
): Promise<OpenedTrack | null> {
  const source = sourceOf(file);
  const result = await runJob('opened', (id) => ({ type: 'open', id, role, source }), {
    signal,
    readChunk: file && 'readBase64' in file ? file.readBase64 : undefined,
  });
  if (result.type === 'opened') return { ...result.track, file };
  reportOpenFailure(result, file);
  return null;
}

export function tellIfMixedDown({ file, channels }: OpenedTrack) {
  if (channels > 2)
    notify(i18next.t('player:mixedDown', { name: trackName(file), count: channels }));
}

export function chooseAudioFile(role: TrackRole, open: (file: PickedFile) => Promise<void>) {
  return pickFile((name) => showOpening(role, name)).then(
    (file) => void (file && open(file)),
    () => {
      showOpening(role, null);
      notify(i18next.t('player:pickFailed'), 'error');
    },
  );
}
