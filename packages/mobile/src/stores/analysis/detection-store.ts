// Detect, pressed by hand. The analysis of a song as it opens is in analysis-store.
import { buildScale, LOW_CONFIDENCE, roundTo, setTuning } from '@musical-eq/core';
import type { Key, KeyDetection } from '@musical-eq/core';
import { create } from 'zustand';
import { heardSlot } from '../listening/heard-state';
import { chooseKey, editKeys, toKey } from '../song/song-actions';
import { songHarmony } from '../song/song-harmony';

/** What Detect hears. */
export type DetectionSource =
  | { kind: 'live' }
  | { kind: 'track' }
  | { kind: 'loop' | 'section'; fromSec: number; toSec: number };

interface DetectionStore {
  /** `listening` is to live input, `analysing` is of a file. */
  state: KeyDetection['state'];
  source: DetectionSource;
  /** The slot that was heard when it began. Its results go there, whichever is heard by then. */
  slot: number;
  /** From 0 to 1, while listening or analysing. */
  progress: number;
  /** The result, when the state is `done`. */
  detection: KeyDetection | null;
  /** What to tell the user, when the state is `failed`. */
  error: string | null;
}

const IDLE: DetectionStore = {
  state: 'idle',
  source: { kind: 'track' },
  slot: 0,
  progress: 0,
  detection: null,
  error: null,
};

export const useDetectionStore = create<DetectionStore>(() => IDLE);

export const isDetecting = ({ state }: DetectionStore) =>
  state === 'listening' || state === 'analysing';

const show = (fields: Partial<DetectionStore>) =>
  useDetectionStore.setState({ ...IDLE, ...fields });

let running: AbortController | undefined;

export function cancelDetection() {
  running?.abort();
  show(IDLE);
}

/** For when the song changes. The host cancels a detection that is still hearing the old one. */
export function forgetDetection() {
  const { state } = useDetectionStore.getState();
  if (state === 'done' || state === 'failed') show(IDLE);
}

/** Shows a detection as running, in place of any other. The signal tells if it is cancelled. */
export function beginDetection(source: DetectionSource): AbortSignal {
  running?.abort();
  running = new AbortController();
  show({ state: source.kind === 'live' ? 'listening' : 'analysing', source, slot: heardSlot() });
  return running.signal;
}

export const showDetectionProgress = (progress: number) => useDetectionStore.setState({ progress });

export const failDetection = (error: string | null) =>
  useDetectionStore.setState({ state: 'failed', error });

/** A confident result is applied at once. One that only confirms the slot's key changes nothing. */
export function finishDetection(detection: KeyDetection) {
  if (detection.state !== 'done') return failDetection(detection.error ?? null);
  useDetectionStore.setState({ state: 'done', detection });
  const { root, mode, confidence } = detection;
  if (confidence < LOW_CONFIDENCE) return;
  const { slot } = useDetectionStore.getState();
  const apply = songHarmony().sources[slot] === 'none' ? chooseKey : editKeys;
  apply(slot, toKey(buildScale(root, mode)));
}

/** Sets the slot to the detection, or to its runner-up, as one undo step. */
export const applyDetection = ({ root, mode }: Key) =>
  chooseKey(useDetectionStore.getState().slot, toKey(buildScale(root, mode)));

export function applyDetectedTuning() {
  const { detection, slot } = useDetectionStore.getState();
  if (detection) editKeys(slot, (keys) => setTuning(keys, roundTo(detection.tuningA4Hz, 1)));
}
