import { createSpectrumAnalyser, type SpectrumFrame } from '@musical-eq/core';
import type { Tap } from '../worklet/wire';

/** Turns each of the worklet's taps into a spectrum frame. */
export function serveSpectrum(
  taps: MessagePort,
  sampleRate: number,
  emit: (spectrum: SpectrumFrame) => void,
): void {
  let before = createSpectrumAnalyser(sampleRate);
  let after = createSpectrumAnalyser(sampleRate);
  taps.onmessage = ({ data: tap }: MessageEvent<Tap>) => {
    if (tap) {
      before.push(tap.before[0], tap.before[1]);
      after.push(tap.after[0], tap.after[1]);
    } else {
      before = createSpectrumAnalyser(sampleRate);
      after = createSpectrumAnalyser(sampleRate);
    }
    emit({ before: before.read(), after: after.read() });
  };
}
