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

export interface Session {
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

function* renderTail(engine: AudioEngine, session: Session, ringSec: number): Generator<Block> {
  const { main, sidechain } = session;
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

async function* renderBlocks(session: Session): AsyncGenerator<DecodedBlock> {
  const { main, sidechain, autoGainDb } = session;
  const { sampleRate } = main.info;
  const follower = new TimelineFollower(session.timeline);
  const { master, activeSlot } = session.state;
  let state: PluginState = {
    ...session.state,
    master: { ...master, outLimiter: { ...master.outLimiter, enabled: false } },
    activeSlot: follower.jumpTo(0) ?? activeSlot,
  };
  const engine = createAudioEngine(sampleRate);
  engine.setListening({ autoGainDb });
  engine.setState(state);
  // Resampling its start reads its end.
  if (sidechain) await waitUntilStored(sidechain);

  for await (const { start, block } of readBlocks(main)) {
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
    yield { block, sampleRate };
  }

  const ringSec = session.letRing ? ringTimeSec(state, sampleRate) : 0;
  for (const block of renderTail(engine, session, ringSec)) yield { block, sampleRate };
}

/** The track through everything but the output limiter, whose job `writeWav` does better. */
export function render(session: Session, onStored: OnStored): Promise<Track> {
  const { frames, info, tags } = session.main;
  const expectedFrames = frames + (session.letRing ? MAX_RING_SEC * info.sampleRate : 0);
  return storeTrack(renderBlocks(session), { tags, expectedFrames, onStored });
}
