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
import { storeTrack, type DecodedBlock, type OnStored } from '../track/store-track';
import { readBlocks, silentBlock, waitUntilStored, type Block, type Track } from '../track/track';
import type { Segment } from './segments';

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

const hasTail = ({ letRing, main }: ExportInput, segment: Segment): boolean =>
  letRing && segment.end === main.frames;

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

async function* renderBlocks(input: ExportInput, segment: Segment): AsyncGenerator<DecodedBlock> {
  const { main, sidechain, harmony, autoGainDb, heldNotes = null } = input;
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
  engine.seek((segment.start - segment.preRoll) / sampleRate);
  // Resampling its start reads its end.
  if (sidechain) await waitUntilStored(sidechain);

  for await (const { start, block } of readBlocks(
    main,
    undefined,
    segment.start - segment.preRoll,
    segment.end,
  )) {
    const frames = block[0].length;
    const sidechainBlock = sidechain && (await readAtRate(sidechain, sampleRate, start, frames));
    engine.process(block, sidechainBlock);
    const kept = block.map((samples) => samples.subarray(Math.max(0, segment.start - start)));
    yield { block: kept, sampleRate };
  }

  const lastState = stateAt(state, harmony, segment.end / sampleRate);
  const ringSec = hasTail(input, segment) ? ringTimeSec(lastState, sampleRate) : 0;
  for (const block of renderTail(engine, input, ringSec)) yield { block, sampleRate };
}

/** A segment of the track through all but the output limiter, which `writeWav` replaces. */
export function render(input: ExportInput, segment: Segment, onStored: OnStored): Promise<Track> {
  const { info } = input.main;
  const tailFrames = hasTail(input, segment) ? MAX_RING_SEC * info.sampleRate : 0;
  const expectedFrames = segment.end - segment.start + tailFrames;
  return storeTrack(renderBlocks(input, segment), { expectedFrames, onStored });
}
