import { createSongAnalyser, EqEffectMeter, hasSignal, summariseSong } from '@musical-eq/core';
import type { PluginState, SongAnalysis, SongSummary, TimelineChange } from '@musical-eq/core';
import { readBlocks, type Track } from './track/track';
import type { Tap } from './worklet/wire';

/** Live input is summed up after this many seconds of signal. The last summary holds. */
const LIVE_SUMMARIES_SEC = [1, 2, 4, 8, 16, 30];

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
  const analyser = createSongAnalyser(sampleRate);
  const due = [...LIVE_SUMMARIES_SEC];
  let heardSec = 0;
  taps.onmessage = ({ data: tap }: MessageEvent<Tap>) => {
    // Silence is left out, so that waiting for the music takes no memory.
    if (!tap?.before.some(hasSignal)) return;
    analyser.push(tap.before);
    heardSec += tap.before[0].length / sampleRate;
    if (heardSec < due[0]) return;
    due.shift();
    if (due.length === 0) taps.close();
    onSummary(keep(analyser.result()));
  };
}

export const measureEffect = (state: PluginState, timeline: TimelineChange[]) =>
  meter?.measure(state, timeline) ?? null;
