import {
  createAudioEngine,
  ringTimeSec,
  stateAt,
  type AudioEngine,
  type Harmony,
  type PluginState,
} from '@musical-eq/core';
import { MAX_RING_SEC } from '../messages';
import { readAtRate } from '../track/resample';
import { readBlocks, silentBlock, waitUntilStored, type Block, type Track } from '../track/track';

export interface ExportInput {
  main: Track;
  sidechain: Track | undefined;
  state: PluginState;
  harmony: Harmony;
  /** Applied if the state has auto gain on. */
  autoGainDb: number;
  letRing: boolean;
  heldNotes?: number[];
}

/** The tail is rendered in steps this long, until a whole step is too quiet for 24 bits to hold. */
const TAIL_STEP_SEC = 0.05;
const SMALLEST_SAMPLE = 2 ** -24;
/** A tail that reaches the limit fades out over this long. */
const TAIL_FADE_SEC = 2;

const isAudible = (block: Block): boolean =>
  block.some((samples) => samples.some((sample) => Math.abs(sample) >= SMALLEST_SAMPLE));

const usesSidechain = ({ bands }: PluginState): boolean =>
  bands.some(({ dynamics }) => dynamics?.enabled && dynamics.source === 'sidechain');

function* renderTail(engine: AudioEngine, input: ExportInput, ringSec: number): Generator<Block> {
  const { main, sidechain } = input;
  const { sampleRate } = main.info;
  const stepFrames = Math.ceil(TAIL_STEP_SEC * sampleRate);
  const limit = MAX_RING_SEC * sampleRate;
  for (let start = 0; start < Math.min(limit, ringSec * sampleRate); start += stepFrames) {
    const frames = Math.min(stepFrames, limit - start);
    const tail = silentBlock(main.channels, frames);
    engine.process(tail, sidechain && silentBlock(sidechain.channels, frames));
    if (!isAudible(tail)) return;
    const fade = (i: number) => Math.min(1, (limit - start - i) / (TAIL_FADE_SEC * sampleRate));
    yield tail.map((samples) => samples.map((sample, i) => sample * fade(i)));
  }
}

/**
 * Frames `from` up to `to` of the track through all but the output limiter, which an export
 * replaces. Each block comes with its first frame's number, and with the track's own samples.
 */
export async function* render(
  input: ExportInput,
  from: number,
  to: number,
): AsyncGenerator<{ at: number; source: Block; block: Block }> {
  const { main, harmony, autoGainDb, letRing, heldNotes = null } = input;
  const sidechain = usesSidechain(input.state) ? input.sidechain : undefined;
  const { sampleRate } = main.info;
  const { master } = input.state;
  const state: PluginState = {
    ...input.state,
    master: { ...master, outLimiter: { ...master.outLimiter, enabled: false } },
  };
  const engine = createAudioEngine(sampleRate);
  engine.setListening({ autoGainDb, heldNotes });
  engine.setState(state);
  engine.setHarmony(harmony);
  engine.seek(from / sampleRate);
  // The resampler wraps around, so reading the sidechain's start needs its end.
  if (sidechain) await waitUntilStored(sidechain);

  for await (const { start: at, block: source } of readBlocks(main, undefined, from, to)) {
    const block = source.map((samples) => samples.slice());
    const frames = block[0].length;
    engine.process(block, sidechain && (await readAtRate(sidechain, sampleRate, at, frames)));
    yield { at, source, block };
  }
  if (!letRing || to < Infinity) return;

  let at = main.frames;
  const ringSec = ringTimeSec(stateAt(state, harmony, at / sampleRate), sampleRate);
  for (const block of renderTail(engine, input, ringSec)) {
    yield { at, source: silentBlock(main.channels, block[0].length), block };
    at += block[0].length;
  }
}
