// A worker analyses one input, and then stays to work out what states do to it.
import { createHarmonyAnalyser, createSoundAnalyser, EqEffectMeter } from '@musical-eq/core';
import type { EqEffect, Harmony, PluginState, SongSummary, Work } from '@musical-eq/core';
import type { SongAnalyser, SoundAnalysis } from '@musical-eq/core';
import { exportLimiter } from './export/limit-passage';
import { LiveListener } from './live-listener';
import { readAtRate } from './track/resample';
import { readBlocks, readFrames, waitUntilStored, type Track } from './track/track';
import type { TappedAudio } from './worklet/wire';

/** A measurement lets messages in this often, so that it holds up no step of a drag. */
const SLICE_MS = 15;

let meter: EqEffectMeter;
let mainTrack: Track;
let requestCount = 0;

/** Keeps the spectrogram in this worker, and returns the rest. */
function keep<Analysis extends SoundAnalysis>({ spectrogram, ...summary }: Analysis) {
  meter = new EqEffectMeter(spectrogram);
  return summary;
}

async function analyse<Result>(track: Track, analyser: SongAnalyser<Result>): Promise<Result> {
  for await (const { block } of readBlocks(track)) analyser.push(block);
  return analyser.result();
}

export const analyseHarmony = (track: Track) =>
  analyse(track, createHarmonyAnalyser(track.info.sampleRate));

export async function analyseSound(track: Track) {
  mainTrack = track;
  return keep(await analyse(track, createSoundAnalyser(track.info.sampleRate)));
}

export function analyseLiveInput(
  taps: MessagePort,
  sampleRate: number,
  onSummary: (summary: SongSummary) => void,
): void {
  const listener = new LiveListener(sampleRate);
  taps.onmessage = ({ data: tap }: MessageEvent<TappedAudio>) => {
    const analysis = tap && listener.push(tap.before);
    if (listener.isDone) taps.close();
    if (analysis) onSummary(keep(analysis));
  };
}

/** Gives the work the sound that it asks for. The result is null once it is no longer wanted. */
async function feed<Result>(
  work: Work<Result>,
  sidechain: Track | undefined,
  isWanted = () => true,
): Promise<Result | null> {
  const read = async (start: number, count: number) => ({
    channels: await readFrames(mainTrack, start, count),
    sidechain: sidechain && (await readAtRate(sidechain, mainTrack.info.sampleRate, start, count)),
  });
  // The resampler wraps around, so reading the sidechain's start needs its end.
  if (sidechain) await waitUntilStored(sidechain);
  let sliceStart = performance.now();
  for (let step = work.next(); isWanted();) {
    if (step.done) return step.value;
    step = work.next(
      step.value && (await read(step.value.start, step.value.end - step.value.start)),
    );
    if (performance.now() - sliceStart < SLICE_MS) continue;
    await new Promise((resolve) => setTimeout(resolve));
    sliceStart = performance.now();
  }
  return null;
}

export function estimateEffect(state: PluginState, harmony: Harmony) {
  requestCount++;
  return meter.estimate(state, harmony);
}

/** A later estimate or measurement ends it, with null. */
export function measureEffect(
  state: PluginState,
  harmony: Harmony,
  sidechain?: Track,
  onRough?: (effect: EqEffect) => void,
) {
  const request = ++requestCount;
  return feed(meter.measure(state, harmony, onRough), sidechain, () => request === requestCount);
}

export function measureExportGainDb(state: PluginState, harmony: Harmony, sidechain?: Track) {
  const limit = exportLimiter(mainTrack.info.sampleRate);
  return feed(meter.measureGainDb(state, harmony, limit), sidechain);
}
