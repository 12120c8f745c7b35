import { createAudioEngine, ringTimeSec, WeightedEnergy, type AudioEngine } from '../../dsp';
import { clampTo, dbToGain } from '../../math';
import { defaultState, type Harmony, type PluginState } from '../../state';
import { mended } from '../song/spectrogram';
import type { Passage, Sample } from './passages';

/** Frames of the song, from `start` up to `end`. */
export interface FrameSpan {
  start: number;
  end: number;
}

/** A copy of a span of the song, and of its sidechain. Past their ends they are silent. */
export interface SpanSound {
  channels: Float32Array[];
  sidechain?: Float32Array[];
}

/** Work that yields each span whose sound it needs, and null wherever it can be interrupted. */
export type Work<Result> = Generator<FrameSpan | null, Result, SpanSound | null>;

const copySpan = (channels: Float32Array[], { start, end }: FrameSpan): Float32Array[] =>
  channels.map((samples) => {
    const copy = new Float32Array(end - start);
    copy.set(samples.subarray(start, end));
    return copy;
  });

/** Does the work at once, on a sound in memory. */
export function runOn<Result>(
  work: Work<Result>,
  sound: Float32Array[],
  sidechain?: Float32Array[],
): Result {
  const read = (span: FrameSpan) => ({
    channels: copySpan(sound, span),
    sidechain: sidechain && copySpan(sidechain, span),
  });
  let step = work.next();
  while (!step.done) step = work.next(step.value && read(step.value));
  return step.value;
}

/** An output limiter. It leaves its input as it is. */
export type Limit = (channels: Float32Array[], ceilingDb: number) => Float32Array[];

/** The engine runs this long before a passage, so that filters and dynamics have settled. */
const PRE_ROLL_SEC = { min: 0.3, max: 6 };
const SETTLED_DB = 15;
const SETTLED_RELEASES = 1.5;
const OFF = { enabled: false, ceilingDb: 0 };

function preRollSec(state: PluginState, sampleRate: number): number {
  const releasesSec = state.bands.map(({ dynamics }) =>
    dynamics?.enabled ? (SETTLED_RELEASES * dynamics.releaseMs) / 1000 : 0,
  );
  const ringSec = ringTimeSec(state, sampleRate, SETTLED_DB);
  return clampTo(Math.max(ringSec, ...releasesSec), PRE_ROLL_SEC);
}

function peakOf(samples: Float32Array): number {
  let peak = 0;
  for (let i = 0; i < samples.length; i++) peak = Math.max(peak, Math.abs(samples[i]));
  return peak;
}

/** The engine's own output limiter. */
export function playbackLimiter(sampleRate: number): Limit {
  const engine = createAudioEngine(sampleRate);
  const state = defaultState();
  return (channels, ceilingDb) => {
    const limited = channels.map((samples) => samples.slice());
    const outLimiter = { enabled: true, ceilingDb };
    engine.setState({ ...state, master: { ...state.master, outLimiter } });
    engine.reset();
    engine.process(limited);
    return limited;
  };
}

interface Played {
  /** It starts one step early, for the limiter and the K-weighting to settle. */
  channels: Float32Array[];
  peak: number;
  powers: Float64Array;
}

/**
 * Plays passages through the engine up to the output limiter, with master gains that add up to
 * 0 dB. It keeps their sound, so that the limiter can be tried at several gains.
 */
export class PassagePlayer {
  /** The passages with no bands and no limiters. */
  readonly dry = new Map<Passage, Float64Array>();
  private readonly played = new Map<Passage, Played>();
  private readonly wetEngine: AudioEngine;
  private readonly dryEngine: AudioEngine;
  private readonly preRollSteps: number;
  /** The step that the engines have reached, and the sound of the one before it, wet and dry. */
  private reached = -Infinity;
  private lastStep: Float32Array[][] = [];

  constructor(
    state: PluginState,
    harmony: Harmony,
    private readonly sampleRate: number,
    private readonly stepFrames: number,
  ) {
    const outputGainDb = -state.master.inputGainDb;
    const master = { ...state.master, outputGainDb, outLimiter: OFF };
    const bands = state.bands.map((band) => ({ ...band, solo: false }));
    const wet = { ...state, master, bands, bypass: false };
    this.wetEngine = createAudioEngine(sampleRate);
    this.wetEngine.setState(wet);
    this.wetEngine.setHarmony(harmony);
    this.dryEngine = createAudioEngine(sampleRate);
    this.dryEngine.setState({ ...wet, bands: [], master: { ...master, inLimiter: OFF } });
    this.preRollSteps = Math.ceil((preRollSec(wet, sampleRate) * sampleRate) / stepFrames);
  }

  /** Plays those of the passages that it has not played yet. They are in order of time. */
  *play(passages: Passage[]): Work<void> {
    for (const passage of passages) if (!this.played.has(passage)) yield* this.playOne(passage);
  }

  /** The passages played so far, after a limiter with this ceiling. */
  *limited(limit: Limit, ceilingDb: number): Work<Sample> {
    const sample = new Map<Passage, Float64Array>();
    for (const [passage, { channels, peak, powers }] of this.played) {
      const isLimited = peak > dbToGain(ceilingDb);
      sample.set(passage, isLimited ? this.powersOf(limit(channels, ceilingDb)) : powers);
      if (isLimited) yield null;
    }
    return sample;
  }

  private *playOne(passage: Passage): Work<void> {
    const { stepFrames } = this;
    const { firstStep, estimated } = passage;
    const goesOn = this.reached <= firstStep && this.reached >= firstStep - this.preRollSteps;
    const start = stepFrames * (goesOn ? this.reached : Math.max(0, firstStep - this.preRollSteps));
    this.reached = firstStep + estimated.length;
    const { channels, sidechain } = (yield { start, end: stepFrames * this.reached }) as SpanSound;

    for (const samples of channels) {
      for (let i = 0; i < samples.length; i++) samples[i] = mended(samples[i]);
    }
    const dryChannels = channels.map((samples) => samples.slice());
    this.dryEngine.process(dryChannels);
    // The engine is not reset: another passage is nearer than silence to what came before this one.
    this.wetEngine.seek(start / this.sampleRate);
    for (let at = 0; at < channels[0].length; at += stepFrames) {
      const step = (samples: Float32Array) => samples.subarray(at, at + stepFrames);
      this.wetEngine.process(channels.map(step), sidechain?.map(step));
      yield null;
    }

    const [wet, dry] = [channels, dryChannels].map((sound, which) =>
      sound.map((samples, channel) => {
        const kept = new Float32Array((estimated.length + 1) * stepFrames);
        const tail = samples.subarray(-kept.length);
        if (goesOn) kept.set(this.lastStep[which][channel]);
        kept.set(tail, kept.length - tail.length);
        return kept;
      }),
    );
    this.lastStep = [wet, dry].map((sound) => sound.map((kept) => kept.subarray(-stepFrames)));
    const peak = Math.max(...wet.map(peakOf));
    this.played.set(passage, { channels: wet, peak, powers: this.powersOf(wet) });
    this.dry.set(passage, this.powersOf(dry));
  }

  /** The K-weighted power of each step after the first. */
  private powersOf(channels: Float32Array[]): Float64Array {
    const { stepFrames } = this;
    const energy = new WeightedEnergy(this.sampleRate);
    return new Float64Array(channels[0].length / stepFrames)
      .map((_, i) => energy.ofChannels(channels, i * stepFrames, (i + 1) * stepFrames) / stepFrames)
      .subarray(1);
  }
}
