import {
  createAudioEngine,
  ringTimeSec,
  type AudioEngine,
  type PluginState,
  type TimelineChange,
} from '@musical-eq/core';
import { MAX_RING_SEC } from '../messages';
import { TimelineFollower } from '../timeline-follower';
import { readAtRate } from '../track/resample';
import { storeTrack, type DecodedBlock, type OnStored } from '../track/store-track';
import { readBlocks, silentBlock, waitUntilStored, type Block, type Track } from '../track/track';
import { BLOCK_FRAMES } from '../worklet/wire';
import type { Segment } from './segments';

export interface ExportInput {
  main: Track;
  sidechain: Track | undefined;
  state: PluginState;
  timeline: TimelineChange[];
  /** Applied if the state has auto gain on. */
  autoGainDb: number;
  letRing: boolean;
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
  const { main, sidechain, autoGainDb } = input;
  const { sampleRate } = main.info;
  const follower = new TimelineFollower(input.timeline);
  const { master, activeSlot } = input.state;
  let state: PluginState = {
    ...input.state,
    master: { ...master, outLimiter: { ...master.outLimiter, enabled: false } },
    activeSlot: follower.jumpTo(0) ?? activeSlot,
  };
  const engine = createAudioEngine(sampleRate);
  engine.setListening({ autoGainDb });
  engine.setState(state);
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
    let done = 0;
    const processUpTo = (end: number) => {
      const cut = (samples: Float32Array) => samples.subarray(done, end);
      engine.process(block.map(cut), sidechainBlock?.map(cut));
      done = end;
    };
    // The slot changes between the worklet's blocks, so that export and playback agree.
    for (let at = 0; at < frames; at += BLOCK_FRAMES) {
      const slot = follower.advanceTo((start + at) / sampleRate);
      if (slot === null) continue;
      processUpTo(at);
      engine.setState((state = { ...state, activeSlot: slot }));
    }
    processUpTo(frames);
    const kept = block.map((samples) => samples.subarray(Math.max(0, segment.start - start)));
    yield { block: kept, sampleRate };
  }

  const ringSec = hasTail(input, segment) ? ringTimeSec(state, sampleRate) : 0;
  for (const block of renderTail(engine, input, ringSec)) yield { block, sampleRate };
}

/** A segment of the track through all but the output limiter, which `writeWav` replaces. */
export function render(input: ExportInput, segment: Segment, onStored: OnStored): Promise<Track> {
  const { info, tags } = input.main;
  const tailFrames = hasTail(input, segment) ? MAX_RING_SEC * info.sampleRate : 0;
  const expectedFrames = segment.end - segment.start + tailFrames;
  return storeTrack(renderBlocks(input, segment), { tags, expectedFrames, onStored });
}
