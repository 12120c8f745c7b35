import { createSongAnalyser, EqEffectMeter, summariseSong } from '@musical-eq/core';
import type { PluginState, SongAnalysis, SongSummary, TimelineChange } from '@musical-eq/core';
import { LiveListener } from './live-listener';
import { readBlocks, type Track } from './track/track';
import type { Tap } from './worklet/wire';

/** A worker analyses one input, and then stays to measure states on it. */
let meter: EqEffectMeter | undefined;

function keep(analysis: SongAnalysis): SongSummary {
  meter = new EqEffectMeter(analysis.spectrogram);
  return summariseSong(analysis);
}

export async function analyseTrack(track: Track): Promise<SongSummary> {
  const analyser = createSongAnalyser(track.info.sampleRate);
  for await (const { block } of readBlocks(track, () => undefined)) analyser.push(block);
  return keep(analyser.result());
}

export function analyseLiveInput(
  taps: MessagePort,
  sampleRate: number,
  onSummary: (summary: SongSummary) => void,
): void {
  const listener = new LiveListener(sampleRate);
  taps.onmessage = ({ data: tap }: MessageEvent<Tap>) => {
    const analysis = tap && listener.push(tap.before);
    if (listener.isDone) taps.close();
    if (analysis) onSummary(keep(analysis));
  };
}

export const measureEffect = (state: PluginState, timeline: TimelineChange[], isQuick: boolean) =>
  meter?.measure(state, timeline, isQuick) ?? null;
