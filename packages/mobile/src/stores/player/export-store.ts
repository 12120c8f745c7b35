import type { ExportReport } from '@musical-eq/audio/messages';
import { formatSigned, hasResonator, isHarmonic, type PluginState } from '@musical-eq/core';
import i18next from 'i18next';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { flushState } from '../../services/audio/state-sender';
import { runJob } from '../../services/audio/jobs';
import { NoRoomError, shareFile } from '../../services/files';
import { heardState } from '../listening/heard-state';
import { changeListening, useListeningStore } from '../listening/listening-store';
import { hostReady } from './host-store';
import { trackName, usePlayerStore } from './player-store';
import { useAnalysisStore } from '../analysis/analysis-store';
import { isSecondPending } from '../analysis/second-analysis';
import { useSettingsStore } from '../settings/settings-store';
import { currentSong } from '../song/song-store';
import { waitForState } from '../wait-for-state';
import { notify } from '../view/notice-store';

interface ExportStore {
  /** Null until it is set by hand for this track. It is then on only with a resonator. */
  letRing: boolean | null;
  /** Null when no export is running. */
  percent: number | null;
  /** Of this track's last export. */
  report: ExportReport | null;
}

export const useExportStore = create<ExportStore>(() => ({
  letRing: null,
  percent: null,
  report: null,
}));

export const ringsByDefault = ({ bands }: PluginState) =>
  hasResonator(bands.filter((band) => band.enabled));

export const chooseLetRing = (letRing: boolean) => useExportStore.setState({ letRing });

/** For when the track is replaced. */
export const forgetExport = () => useExportStore.setState({ letRing: null, report: null });

const DELIVERY = Platform.OS === 'web' ? 'blob' : 'chunks';
/** Leaves room for "(EQ)" within a file name's length limit. */
const MAX_STEM_CHARACTERS = 50;

let running: AbortController | undefined;

function exportName() {
  const stem = trackName(usePlayerStore.getState().track.file).replace(/\.[a-z]\w{1,3}$/i, '');
  const name = [...stem.normalize()].slice(0, MAX_STEM_CHARACTERS).join('');
  return i18next.t('player:export.fileName', { name });
}

/** "24-bit · −14.2 LUFS · −1.0 dBTP". */
export function exportFigures({ bits, integratedLufs, truePeakDb }: ExportReport): string {
  const { t } = i18next;
  const figures = [
    t(`player:export.bits.${bits}`),
    integratedLufs !== null &&
      t('player:export.loudness', { lufs: formatSigned(integratedLufs, 1) }),
    truePeakDb === null
      ? t('player:export.silent')
      : t('player:export.truePeak', { db: formatSigned(truePeakDb, 1) }),
  ];
  return figures.filter(Boolean).join(' · ');
}

/** Renders the track as it sounds now, and shares the file. */
export async function startExport() {
  if (running) return;
  const { signal } = (running = new AbortController());
  const { file, durationSec, sampleRate, channels } = usePlayerStore.getState().track;
  const songId = currentSong().id;
  const { letRing } = useExportStore.getState();
  const bits = useSettingsStore.getState().exportBits;
  const options = {
    delivery: DELIVERY,
    bits,
    letRing: letRing ?? ringsByDefault(heardState()),
  } as const;
  const expectedBytes = (durationSec * sampleRate * Math.min(channels, 2) * bits) / 8;
  useExportStore.setState({ percent: 0, report: null });
  let failure = 'unwritable';

  async function render(writeChunk: (base64: string) => void) {
    await waitForState(usePlayerStore, ({ opening }) => opening.sidechain === null, signal);
    // Harmonic bands need the song's keys and chords.
    if (heardState().bands.some(({ type, enabled }) => enabled && isHarmonic(type))) {
      await waitForState(
        useAnalysisStore,
        ({ status }) =>
          status !== 'listening' && !(currentSong().usesSecondHarmony && isSecondPending()),
        signal,
      );
    }
    if (currentSong().id !== songId) throw new Error((failure = 'songChanged'));
    changeListening({ audition: null });
    flushState();
    const heldNotes = useListeningStore.getState().latchedNotes ?? undefined;
    const result = await runJob(
      'exported',
      (id) => ({ type: 'export', id, heldNotes, ...options }),
      {
        signal,
        writeChunk,
        onProgress: (fraction) => useExportStore.setState({ percent: Math.round(fraction * 100) }),
      },
    );
    if (result.type === 'failed') throw new Error((failure = result.code));
    const { report } = result;
    if (file === usePlayerStore.getState().track.file) useExportStore.setState({ report });
    const figures = exportFigures(report);
    notify(i18next.t(`player:export.${report.bits === 32 ? 'doneAsFloat' : 'done'}`, { figures }));
    return result.blob;
  }

  try {
    if (await hostReady())
      await shareFile({ name: exportName(), kind: 'wav', content: render, expectedBytes });
  } catch (error) {
    const cause = failure === 'unwritable' || failure === 'outOfMemory' ? failure : 'unexpected';
    const message =
      error instanceof NoRoomError ? error.message : i18next.t(`player:export.errors.${cause}`);
    if (!signal.aborted) notify(message, 'error');
  }
  running = undefined;
  useExportStore.setState({ percent: null });
}

export const cancelExport = () => running?.abort();
