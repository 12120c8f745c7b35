import { createSpectrumAnalyser, type SpectrumFrame } from '@musical-eq/core';
import type { Block } from '../track/track';
import type { TappedAudio } from '../worklet/wire';

/** Turns each of the worklet's taps into a spectrum frame. */
export function serveSpectrum(
  taps: MessagePort,
  sampleRate: number,
  emit: (spectrum: SpectrumFrame) => void,
): void {
  const analysers = new Map<keyof SpectrumFrame, ReturnType<typeof createSpectrumAnalyser>>();
  function levelsDb(point: keyof SpectrumFrame, block?: Block): Float64Array {
    const analyser = analysers.get(point) ?? createSpectrumAnalyser(sampleRate);
    analysers.set(point, analyser);
    if (block) analyser.push(block[0], block[1]);
    return new Float64Array(analyser.read());
  }
  taps.onmessage = ({ data: tap }: MessageEvent<TappedAudio>) => {
    if (!tap) analysers.clear();
    emit({
      before: levelsDb('before', tap?.before),
      after: levelsDb('after', tap?.after),
      ...(tap?.sidechain && { sidechain: levelsDb('sidechain', tap.sidechain) }),
    });
  };
}
