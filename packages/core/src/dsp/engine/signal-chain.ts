import { dbToGain, roundTo } from '../../math';
import { defaultState, MAX_BANDS, NO_CHORD, type HarmonyNow, type PluginState } from '../../state';
import { planOf } from '../design/setting';
import { LiveGain } from '../live-gain/live-gain';
import { GlidingValue } from './gliding-value';
import { PeakLimiter } from './limiter';
import { defaultListening, type EngineListening } from './listening';
import { Meter, type Levels } from './meter';
import { MeteredIo } from './metered-io';
import { PlayedResonators } from './played-resonators';
import { BandChain } from './band-chain';
import type { Sounding } from './band-processor';
import type { BandLevel } from './detector';
import { sanitize, LOUDEST_INPUT, LOUDEST_OUTPUT } from './sample-limits';
import { createPeriod, PERIOD_FRAMES, type Clock } from './timing';

export interface MeterReading {
  /** After the input gain and limiter: what the bands get. */
  input: Levels;
  output: Levels;
  /** What each band's dynamics add to its gain, by band index. Negative is reduction. */
  gainChangeDb: number[];
  /**
   * For the bands with Each note, by band index: every note's change from `LOWEST_MIDI` up, before
   * w(f). Their `gainChangeDb` is the largest change that is heard.
   */
  noteChangesDb?: Partial<Record<number, number[]>>;
  /** Each limiter's deepest gain reduction since the last reading, as a positive number. */
  limitingDb: { input: number; output: number };
  /** The level that the metered band's threshold is compared with. */
  bandLevel?: BandLevel & { index: number };
  /** Auto gain on live input, once it has measured sound or was resumed. */
  liveGainDb?: number;
}

/** For regions and the crossover, which are the same in any key. */
const ANY_NOTES: Sounding = {
  scale: planOf(defaultState()).scales[0],
  chord: NO_CHORD,
  heldNotes: null,
};

// Working space. Nothing in it outlives a call to `process`, so all engines share it.
const sidechainIo = new MeteredIo();
const audio = createPeriod();
const sidechainAudio = createPeriod();
const values = new Float64Array(PERIOD_FRAMES);
const dry = createPeriod();
const bandsInput = createPeriod();
const soloRest = createPeriod();

function amplify(gain: GlidingValue, from: number, to: number): void {
  if (gain.restsAt(1)) return;
  gain.render(values, from, to);
  for (let i = 2 * from; i < 2 * to; i++) audio[i] *= values[i >> 1];
}

/**
 * Input gain → input limiter → bands → width → bass mono → output gain and auto gain → output
 * limiter.
 */
export class SignalChain {
  private readonly inputGain: GlidingValue;
  private readonly outputGain: GlidingValue;
  /** 1 / auto gain. The divisor glides, not the gain, so that it cancels a gliding boost throughout. */
  private readonly autoDivisor: GlidingValue;
  private readonly width: GlidingValue;
  /** 0 while any band is soloed. */
  private readonly bandsLevel: GlidingValue;
  private readonly delta: GlidingValue;
  private readonly bypass: GlidingValue;
  private readonly inLimiter: PeakLimiter;
  private readonly outLimiter: PeakLimiter;
  private readonly bands: BandChain;
  private readonly resonators: PlayedResonators;
  private readonly solos: BandChain;
  private readonly bassMono: BandChain;
  private readonly inputMeter: Meter;
  private readonly outputMeter: Meter;
  private plan = planOf(defaultState());
  private readonly sounding: Sounding = {
    scale: this.plan.scales[0],
    chord: NO_CHORD,
    heldNotes: null,
  };
  private listening = defaultListening();
  private state!: PluginState;
  /** There is one while the input is live and auto gain is on. */
  private liveGain: LiveGain | null = null;

  /** `harmony` is kept up to date by the engine, which calls `followHarmony` at each change. */
  constructor(
    private readonly sampleRate: number,
    clock: Clock,
    private readonly harmony: HarmonyNow,
  ) {
    this.inputGain = new GlidingValue(1, sampleRate);
    this.outputGain = new GlidingValue(1, sampleRate);
    this.autoDivisor = new GlidingValue(1, sampleRate);
    this.width = new GlidingValue(1, sampleRate);
    this.bandsLevel = new GlidingValue(1, sampleRate);
    this.delta = new GlidingValue(0, sampleRate);
    this.bypass = new GlidingValue(0, sampleRate);
    this.inLimiter = new PeakLimiter(sampleRate, clock);
    // It needs no clock: an export limits its segments after it has joined them.
    this.outLimiter = new PeakLimiter(sampleRate);
    this.bands = new BandChain('bands', MAX_BANDS, sampleRate, clock);
    this.resonators = new PlayedResonators(sampleRate);
    this.solos = new BandChain('regions', MAX_BANDS, sampleRate, clock);
    this.bassMono = new BandChain('crossover', 2, sampleRate, clock);
    this.inputMeter = new Meter(sampleRate);
    this.outputMeter = new Meter(sampleRate);
  }

  setState(state: PluginState): void {
    const { inputGainDb, outputGainDb, widthPct, inLimiter, outLimiter, ...others } = state.master;
    // Any other master field is a type error here, until it is dealt with.
    type UsedElsewhere = 'bassMono' | 'bassMonoHz' | 'autoGain';
    void (others satisfies Record<Exclude<keyof typeof others, UsedElsewhere>, never>);
    const plan = planOf(state);
    this.inputGain.set(dbToGain(inputGainDb));
    this.outputGain.set(dbToGain(outputGainDb));
    this.width.set(widthPct / 100);
    this.bandsLevel.set(plan.solos.some(Boolean) ? 0 : 1);
    this.bypass.set(state.bypass ? 1 : 0);
    this.inLimiter.set(inLimiter);
    this.outLimiter.set(outLimiter);
    this.plan = plan;
    this.solos.setTarget(plan.solos, ANY_NOTES);
    this.bassMono.setTarget(plan.bassMono, ANY_NOTES);
    this.state = {
      ...state,
      bands: plan.bands.filter((band) => band !== null),
      master: { ...state.master },
    };
    this.applyListening();
  }

  setListening(listening: Partial<EngineListening>): void {
    this.listening = { ...this.listening, ...listening };
    this.applyListening();
  }

  readLiveGainDb(): number | null {
    return this.liveGain?.isKnown ? roundTo(this.liveGain.gainDb, 2) : null;
  }

  resumeLiveGain(gainDb: number): void {
    this.liveGain?.resume(gainDb);
    this.applyListening();
  }

  /** Gives the bands the key and the chord that hold now. Held notes take the chord's place. */
  followHarmony(): void {
    const { plan, sounding, harmony } = this;
    const { heldNotes } = this.listening;
    sounding.scale = plan.scales[harmony.slot ?? plan.activeSlot] ?? plan.scales[plan.activeSlot];
    sounding.chord = heldNotes?.length ? heldNotes : harmony.chord;
    sounding.heldNotes = heldNotes;
    this.bands.setTarget(plan.bands, sounding);
    this.resonators.setTarget(plan.bands, sounding);
  }

  /** Ends every glide, and clears the filters, limiters and meters. */
  restart(): void {
    const { inputGain, outputGain, autoDivisor, width, bandsLevel, delta, bypass } = this;
    for (const value of [inputGain, outputGain, autoDivisor, width, bandsLevel, delta, bypass])
      value.finish();
    for (const chain of [this.bands, this.resonators, this.solos, this.bassMono]) chain.restart();
    for (const part of [this.inLimiter, this.outLimiter, this.inputMeter, this.outputMeter]) {
      part.clear();
    }
    this.liveGain?.clear();
  }

  readMeters(): MeterReading {
    const isBypassed = this.bypass.restsAt(1);
    const limitingDb = {
      input: this.inLimiter.readReductionDb(),
      output: this.outLimiter.readReductionDb(),
    };
    const index = this.listening.meteredBand ?? -1;
    const detectors = this.bands.processors.map(({ detector }) => detector);
    const level = detectors[index]?.readLevel();
    const noteChanges = detectors.flatMap(({ noteChangesDb }, band): [number, number[]][] =>
      noteChangesDb && !isBypassed
        ? [[band, Array.from(noteChangesDb, (db) => roundTo(db, 1))]]
        : [],
    );
    return {
      input: this.inputMeter.read(),
      output: this.outputMeter.read(),
      gainChangeDb: detectors.map((detector) => (isBypassed ? 0 : detector.meteredChangeDb)),
      noteChangesDb: noteChanges.length > 0 ? Object.fromEntries(noteChanges) : undefined,
      limitingDb: isBypassed ? { input: 0, output: 0 } : limitingDb,
      bandLevel: level && { ...level, index },
      liveGainDb: this.readLiveGainDb() ?? undefined,
    };
  }

  /** Processes the buffer from frame `start` on, as the frames `from` up to `to` of a period. */
  process(
    buffer: Float32Array[],
    sidechain: Float32Array[] | undefined,
    start: number,
    from: number,
    to: number,
  ): void {
    if (from === 0) {
      this.bands.startPeriod();
      this.resonators.startPeriod(this.bands.processors);
      this.solos.startPeriod();
      this.bassMono.startPeriod();
    }
    if (sidechain?.length) {
      sidechainIo.read(sidechain, start, sidechainAudio, from, to);
      if (!sidechainIo.isWithin(LOUDEST_INPUT)) sanitize(LOUDEST_INPUT, sidechainAudio, from, to);
    }
    this.processInput(buffer, start, from, to);
    this.equalize(sidechain?.length ? sidechainAudio : null, from, to);
    if (!this.width.restsAt(1)) this.widen(from, to);
    this.bassMono.process(audio, null, from, to);
    this.processOutput(buffer, start, from, to);
  }

  private applyListening(): void {
    const { delta, autoGainDb, isLive, meteredBand } = this.listening;
    this.bands.processors.forEach(({ detector }, i) => detector.setMetered(i === meteredBand));
    this.delta.set(delta ? 1 : 0);
    const { autoGain } = this.state.master;
    const givenDb = autoGain && Number.isFinite(autoGainDb) ? autoGainDb : 0;
    this.liveGain = autoGain && isLive ? (this.liveGain ?? new LiveGain(this.sampleRate)) : null;
    this.liveGain?.set(this.state, givenDb);
    const divisor = dbToGain(-(this.liveGain?.gainDb ?? givenDb));
    this.autoDivisor.set(divisor);
    this.resonators.setAutoDivisor(divisor);
    this.followHarmony();
  }

  /** The meter measures what `io` last moved, so audio is written back after any gain or limiting. */
  private processInput(buffer: Float32Array[], start: number, from: number, to: number): void {
    const { inputGain, inLimiter, bypass } = this;
    const { io } = this.inputMeter;
    io.read(buffer, start, audio, from, to);
    if (!io.isWithin(LOUDEST_INPUT)) {
      sanitize(LOUDEST_INPUT, audio, from, to);
      io.write(buffer, start, audio, from, to);
    }
    this.liveGain?.listen(audio, io, from, to);
    // The chain runs on under a bypass, so that it comes back as it would have sounded.
    if (!bypass.restsAt(0)) dry.set(audio);
    if (!inputGain.restsAt(1) || !inLimiter.passes(io)) {
      amplify(inputGain, from, to);
      inLimiter.process(audio, from, to);
      if (!bypass.restsAt(1)) io.write(buffer, start, audio, from, to);
    }
    this.inputMeter.add(from, to);
  }

  private processOutput(buffer: Float32Array[], start: number, from: number, to: number): void {
    const { io } = this.outputMeter;
    amplify(this.outputGain, from, to);
    if (!this.autoDivisor.restsAt(1)) this.applyAutoGain(from, to);
    if (this.liveGain) this.followLoudness(this.liveGain, from, to);
    io.write(buffer, start, audio, from, to);
    const isOutOfRange = !io.isWithin(LOUDEST_OUTPUT);
    const needsDry = !this.bypass.restsAt(0);
    if (isOutOfRange || needsDry || !this.outLimiter.passes(io)) {
      if (isOutOfRange) sanitize(LOUDEST_OUTPUT, audio, from, to);
      this.outLimiter.process(audio, from, to);
      if (needsDry) this.mixDry(from, to);
      io.write(buffer, start, audio, from, to);
    }
    this.outputMeter.add(from, to);
  }

  /** Solo output = input − (input with the soloed regions removed). Solo mutes the bands. */
  private equalize(sidechain: Float64Array | null, from: number, to: number): void {
    const hasSolo = !this.solos.isIdle;
    const hasDelta = !this.delta.restsAt(0);
    if (hasSolo || hasDelta) bandsInput.set(audio);
    if (hasSolo) {
      soloRest.set(audio);
      this.solos.process(soloRest, null, from, to);
    }
    this.resonators.listen(audio, from, to);
    this.bands.process(audio, sidechain, from, to);
    this.resonators.process(audio, from, to);
    if (hasDelta) this.subtractInput(from, to);
    amplify(this.bandsLevel, from, to);
    if (hasSolo) for (let i = 2 * from; i < 2 * to; i++) audio[i] += bandsInput[i] - soloRest[i];
  }

  private subtractInput(from: number, to: number): void {
    this.delta.render(values, from, to);
    for (let i = 2 * from; i < 2 * to; i++) audio[i] -= values[i >> 1] * bandsInput[i];
  }

  private widen(from: number, to: number): void {
    this.width.render(values, from, to);
    for (let i = 2 * from; i < 2 * to; i += 2) {
      const mid = (audio[i] + audio[i + 1]) / 2;
      const side = (values[i >> 1] * (audio[i] - audio[i + 1])) / 2;
      audio[i] = mid + side;
      audio[i + 1] = mid - side;
    }
  }

  private applyAutoGain(from: number, to: number): void {
    this.autoDivisor.render(values, from, to);
    for (let i = 2 * from; i < 2 * to; i += 2) {
      const gain = 1 / values[i >> 1];
      audio[i] *= gain;
      audio[i + 1] *= gain;
    }
  }

  private followLoudness(liveGain: LiveGain, from: number, to: number): void {
    const isOwnSound = this.bandsLevel.restsAt(1) && this.delta.restsAt(0);
    if (!isOwnSound || this.resonators.isPlayed) liveGain.skipStep();
    const hasMoved = liveGain.process(audio, this.inLimiter.gain, this.outLimiter.gain, from, to);
    if (hasMoved) this.autoDivisor.set(dbToGain(-liveGain.gainDb));
  }

  private mixDry(from: number, to: number): void {
    this.bypass.render(values, from, to);
    for (let i = 2 * from; i < 2 * to; i++) {
      audio[i] = audio[i] * (1 - values[i >> 1]) + dry[i] * values[i >> 1];
    }
  }
}
