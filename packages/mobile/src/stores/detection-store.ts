import {
  LOW_CONFIDENCE,
  roundTo,
  setKey,
  setTuning,
  type Key,
  type KeyDetection,
} from '@musical-eq/core';
import i18next from 'i18next';
import { create } from 'zustand';
import { runJob } from '../services/audio/jobs';
import { heardSlot } from './heard-state';
import { hostReady } from './host-store';
import { usePlayerStore } from './player-store';
import { chooseKey, editKeys } from './song-actions';
import { waitForState } from './wait-for-state';

interface DetectionStore {
  /** `listening` is to live input, `analysing` is of a file. */
  state: KeyDetection['state'];
  /** From 0 to 1, while listening or analysing. */
  progress: number;
  /** The result, when the state is `done`. */
  detection: KeyDetection | null;
  /** What to tell the user, when the state is `failed`. */
  error: string | null;
}

const IDLE: DetectionStore = { state: 'idle', progress: 0, detection: null, error: null };

export const useDetectionStore = create<DetectionStore>(() => IDLE);

const show = (fields: Partial<DetectionStore>) =>
  useDetectionStore.setState({ ...IDLE, ...fields });

let running: AbortController | undefined;

export function cancelDetection() {
  running?.abort();
  show(IDLE);
}

/** For when the track changes. The host cancels a detection that is still hearing the old one. */
export function forgetDetection() {
  const { state } = useDetectionStore.getState();
  if (state === 'done' || state === 'failed') show(IDLE);
}

/** Waits for a file that is being opened. A confident result sets the active slot. */
export async function startDetection() {
  running?.abort();
  const { signal } = (running = new AbortController());
  const slot = heardSlot();
  show({ state: usePlayerStore.getState().live ? 'listening' : 'analysing' });
  await waitForState(usePlayerStore, ({ opening }) => opening.main === null);
  if (!(await hostReady())) return cancelDetection();

  const result = await runJob('detected', (id) => ({ type: 'detect', id }), {
    signal,
    onProgress: (progress) => useDetectionStore.setState({ progress }),
  });
  if (signal.aborted) return;
  if (result.type === 'failed') {
    if (result.code === 'cancelled') return show(IDLE);
    return show({ state: 'failed', error: i18next.t('player:detectionFailed') });
  }
  const { detection } = result;
  if (detection.state !== 'done') return show({ state: 'failed', error: detection.error });
  show({ state: 'done', detection });
  if (detection.confidence >= LOW_CONFIDENCE) applyDetection(detection, slot);
}

/** Sets the active slot to the detection, or to its runner-up, as one undo step. */
export const applyDetection = ({ root, mode }: Key, slot = heardSlot()) =>
  chooseKey(slot, (keys) => setKey(keys, root, mode));

export function applyDetectedTuning() {
  const { detection } = useDetectionStore.getState();
  if (detection) editKeys(heardSlot(), (keys) => setTuning(keys, roundTo(detection.tuningA4Hz, 1)));
}
