import { create } from 'zustand';
import type { MeterStage } from './ballistics';
import { onMeters } from '../services/audio/frames';

/** Whether each stage has clipped since its light was reset. */
export const useClipStore = create<Record<MeterStage, boolean>>(() => ({
  input: false,
  output: false,
}));

export const resetClip = (stage: MeterStage) => useClipStore.setState({ [stage]: false });

/** Runs for as long as the audio does, so that a clip is caught while no meter is on screen. */
export const latchClips = () =>
  onMeters(({ input, output }) => {
    const lit = useClipStore.getState();
    if (input.clipped && !lit.input) useClipStore.setState({ input: true });
    if (output.clipped && !lit.output) useClipStore.setState({ output: true });
  });
