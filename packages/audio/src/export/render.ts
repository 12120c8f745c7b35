import {
  createAudioEngine,
  ringTimeSec,
  type PluginState,
  type TimelineChange,
} from '@musical-eq/core';
import { TimelineFollower } from '../timeline-follower';
import { readAtRate } from '../track/resample';
import {
  readBlocks,
  silentBlock,
  type Block,
  type ReportProgress,
  type Track,
} from '../track/track';
import { BLOCK_FRAMES } from '../worklet/wire';

export interface Session {
  main: Track;
  sidechain: Track | undefined;
  state: PluginState;
  timeline: TimelineChange[];
  /** Applied if the state has auto gain on. */
  autoGainDb: number;
}

/** Ringing is rendered in steps this long, until a whole step is too quiet for 24 bits to hold. */
const TAIL_STEP_SEC = 0.05;
const SMALLEST_SAMPLE = 2 ** -24;

const cut = (block: Block, start: number): Block =>
  block.map((samples) => samples.subarray(start, start + BLOCK_FRAMES));

const isAudible = (block: Block): boolean =>
  block.some((samples) => samples.some((sample) => Math.abs(sample) >= SMALLEST_SAMPLE));

/** The processed track and its ringing. It runs in the worklet's blocks, so that the two agree. */
export async function* render(session: Session, report: ReportProgress): AsyncGenerator<Block> {
  const { main, sidechain } = session;
  const { sampleRate } = main.info;
  const engine = createAudioEngine(sampleRate);
  const follower = new TimelineFollower(session.timeline);
  let state = { ...session.state, activeSlot: follower.jumpTo(0) ?? session.state.activeSlot };
  engine.setListening({ autoGainDb: session.autoGainDb });
  engine.setState(state);

  for await (const { start, block } of readBlocks(main, report)) {
    const frames = block[0].length;
    const key = sidechain && (await readAtRate(sidechain, sampleRate, start, frames));
    for (let at = 0; at < frames; at += BLOCK_FRAMES) {
      const activeSlot = follower.advanceTo((start + at) / sampleRate);
      if (activeSlot !== null) engine.setState((state = { ...state, activeSlot }));
      engine.process(cut(block, at), key && cut(key, at));
    }
    yield block;
  }

  const stepFrames = Math.ceil(TAIL_STEP_SEC * sampleRate);
  for (let leftSec = ringTimeSec(state, sampleRate); leftSec > 0; leftSec -= TAIL_STEP_SEC) {
    const tail = silentBlock(main.channels, stepFrames);
    engine.process(tail, sidechain && silentBlock(sidechain.channels, stepFrames));
    if (!isAudible(tail)) return;
    yield tail;
  }
}
