import i18next from 'i18next';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { flushState } from '../services/audio/state-sender';
import { runJob } from '../services/audio/jobs';
import { shareFile } from '../services/files';
import { hostReady } from './host-store';
import { trackName, usePlayerStore } from './player-store';
import { notify } from './notice-store';

/** `percent` is null when no export is running. */
export const useExportStore = create<{ percent: number | null }>(() => ({ percent: null }));

const DELIVERY = Platform.OS === 'web' ? 'blob' : 'chunks';
/** Short enough that a file name's limit never cuts off the mark that tells it from its source. */
const MAX_STEM_CHARACTERS = 50;

let running: AbortController | undefined;

function exportName() {
  const stem = trackName(usePlayerStore.getState().track.file).replace(/\.[a-z]\w{1,3}$/i, '');
  const name = [...stem.normalize()].slice(0, MAX_STEM_CHARACTERS).join('');
  return i18next.t('player:export.fileName', { name });
}

/** Renders the track as it sounds now, and shares the file. */
export async function startExport() {
  if (running) return;
  const { signal } = (running = new AbortController());
  useExportStore.setState({ percent: 0 });
  let failure = 'unwritable';

  async function render(writeChunk: (base64: string) => void) {
    flushState();
    const result = await runJob('exported', (id) => ({ type: 'export', id, delivery: DELIVERY }), {
      signal,
      writeChunk,
      onProgress: (fraction) => useExportStore.setState({ percent: Math.round(fraction * 100) }),
    });
    if (result.type === 'exported') return result.blob;
    throw new Error((failure = result.code));
  }

  try {
    if (await hostReady()) await shareFile({ name: exportName(), kind: 'wav', content: render });
  } catch {
    const cause = failure === 'unwritable' || failure === 'outOfMemory' ? failure : 'unexpected';
    if (!signal.aborted) notify(i18next.t(`player:export.errors.${cause}`), 'error');
  }
  running = undefined;
  useExportStore.setState({ percent: null });
}

export const cancelExport = () => running?.abort();
