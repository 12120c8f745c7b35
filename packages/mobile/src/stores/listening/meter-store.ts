import type { Loudness } from '@musical-eq/core';
import { create } from 'zustand';
import { send } from '../../services/audio/link';
import { RESTING_METERS, type Meters, type MeterStage } from '../../services/audio/meter-model';
import { yielding } from '../../services/frame-throttle';

interface MeterStore extends Meters {
  loudness: Loudness;
  /** Whether each stage has clipped since its light was reset, on screen or not. */
  clipped: Record<MeterStage, boolean>;
}

/** It changes 30 times a second or more: draw from it with `useRedraw`, and select only flags. */
export const useMeterStore = create<MeterStore>(() => ({
  ...RESTING_METERS,
  loudness: { shortTermLufs: null, integratedLufs: null, truePeakDb: null },
  clipped: { input: false, output: false },
}));

export type ShownMeters = MeterStore;

export const onMeterChange = yielding(useMeterStore.subscribe);

export const resetClip = (stage: MeterStage) =>
  useMeterStore.setState(({ clipped }) => ({ clipped: { ...clipped, [stage]: false } }));

export const resetLoudness = () => send({ type: 'resetLoudness' });
