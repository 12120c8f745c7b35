import { dbToGain } from '../../math';
import { MAX_BANDS, type PluginState } from '../../state';
import { planOf } from '../design/setting';
import { GlidingValue } from './gliding-value';
import { PeakLimiter } from './limiter';
import { Meter, type Levels } from './meter';
import { Port } from './port';
import { Rack } from './rack';
import { holdWithin, LOUDEST_INPUT, LOUDEST_OUTPUT } from './sample-limits';
import { createPeriod, PERIOD_FRAMES } from './timing';

export interface MeterReading {
  /** After the input gain and limiter: what the bands get. */
  input: Levels;
  output: Levels;
  /** What each band's dynamics add to its gain, by band index. Negative is reduction. */
  gainChangeDb: number[];
}

// Working space. Nothing in it outlives a call to `process`, so all engines share it.
const sidechainPort = new Port();
const audio = createPeriod();
const sidechainAudio = createPeriod();
const values = new Float64Array(PERIOD_FRAMES);
const dry = createPeriod();
const soloInput = createPeriod();
const soloRest = createPeriod();

function amplify(gain: GlidingValue, from: number, to: number): void {
  if (gain.restsAt(1)) return;
  gain.render(values, from, to);
  for (let i = 2 * from; i < 2 * to; i++) audio[i] *= values[i >> 1];
}

/** Input gain → input limiter → bands → width → bass mono → output gain → output limiter. */
export class Chain {
  private readonly inputGain: GlidingValue;
  private readonly outputGain: GlidingValue;
  private readonly width: GlidingValue;
  /** 0 while any band is soloed. */
  private readonly bandsLevel: GlidingValue;
  private readonly bypass: GlidingValue;
  private readonly inLimiter: PeakLimiter;
  private readonly outLimiter: PeakLimiter;
  private readonly bands: Rack;
  private readonly solos: Rack;
  private readonly bassMono: Rack;
  private readonly inputMeter: Meter;
  private readonly outputMeter: Meter;

  constructor(sampleRate: number) {
    this.inputGain = new GlidingValue(1, sampleRate);
    this.outputGain = new GlidingValue(1, sampleRate);
    this.width = new GlidingValue(1, sampleRate);
    this.bandsLevel = new GlidingValue(1, sampleRate);
    this.bypass = new GlidingValue(0, sampleRate);
    this.inLimiter = new PeakLimiter(sampleRate);
    this.outLimiter = new PeakLimiter(sampleRate);
    this.bands = new Rack('bands', MAX_BANDS, sampleRate);
    this.solos = new Rack('regions', MAX_BANDS, sampleRate);
    this.bassMono = new Rack('plainBands', 1, sampleRate);
    this.inputMeter = new Meter(sampleRate);
    this.outputMeter = new Meter(sampleRate);
  }

  setState(state: PluginState): void {
    const { master } = state;
    const plan = planOf(state);
    this.inputGain.set(dbToGain(master.inputGainDb));
    this.outputGain.set(dbToGain(master.outputGainDb));
    this.width.set(master.widthPct / 100);
    this.bandsLevel.set(plan.solos.some(Boolean) ? 0 : 1);
    this.bypass.set(state.bypass ? 1 : 0);
    this.inLimiter.set(master.inLimiter);
    this.outLimiter.set(master.outLimiter);
    this.bands.want(plan.bands);
    this.solos.want(plan.solos);
    this.bassMono.want([plan.bassMono]);
  }

  /** Ends every glide, and forgets all that it has heard. */
  restart(): void {
    const { inputGain, outputGain, width, bandsLevel, bypass } = this;
    for (const value of [inputGain, outputGain, width, bandsLevel, bypass]) value.finish();
    for (const rack of [this.bands, this.solos, this.bassMono]) rack.restart();
    for (const part of [this.inLimiter, this.outLimiter, this.inputMeter, this.outputMeter]) {
      part.clear();
    }
  }

  readMeters(): MeterReading {
    const isBypassed = this.bypass.restsAt(1);
    return {
      input: this.inputMeter.read(),
      output: this.outputMeter.read(),
      gainChangeDb: this.bands.slots.map((slot) => (isBypassed ? 0 : slot.changeDb)),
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
      this.solos.startPeriod();
      this.bassMono.startPeriod();
    }
    if (sidechain?.length) {
      sidechainPort.read(sidechain, start, sidechainAudio, from, to);
      if (!sidechainPort.isWithin(LOUDEST_INPUT))
        holdWithin(LOUDEST_INPUT, sidechainAudio, from, to);
    }
    this.takeIn(buffer, start, from, to);
    this.equalize(sidechain?.length ? sidechainAudio : null, from, to);
    if (!this.width.restsAt(1)) this.widen(from, to);
    this.bassMono.process(audio, null, from, to);
    this.giveOut(buffer, start, from, to);
  }

  /** Most audio needs no mending or limiting. What does goes through the port again, to be metered. */
  private takeIn(buffer: Float32Array[], start: number, from: number, to: number): void {
    const { inputGain, inLimiter, bypass } = this;
    const { port } = this.inputMeter;
    port.read(buffer, start, audio, from, to);
    if (!port.isWithin(LOUDEST_INPUT)) {
      holdWithin(LOUDEST_INPUT, audio, from, to);
      port.write(buffer, start, audio, from, to);
    }
    // The chain runs on under a bypass, so that it comes back as it would have sounded.
    if (!bypass.restsAt(0)) dry.set(audio);
    if (!inputGain.restsAt(1) || !inLimiter.passes(port)) {
      amplify(inputGain, from, to);
      inLimiter.process(audio, from, to);
      if (!bypass.restsAt(1)) port.write(buffer, start, audio, from, to);
    }
    this.inputMeter.add(from, to);
  }

  private giveOut(buffer: Float32Array[], start: number, from: number, to: number): void {
    const { port } = this.outputMeter;
    amplify(this.outputGain, from, to);
    port.write(buffer, start, audio, from, to);
    const isWild = !port.isWithin(LOUDEST_OUTPUT);
    const needsDry = !this.bypass.restsAt(0);
    if (isWild || needsDry || !this.outLimiter.passes(port)) {
      if (isWild) holdWithin(LOUDEST_OUTPUT, audio, from, to);
      this.outLimiter.process(audio, from, to);
      if (needsDry) this.mixDry(from, to);
      port.write(buffer, start, audio, from, to);
    }
    this.outputMeter.add(from, to);
  }

  /** Solo adds the input less what is left of it without the soloed regions, and mutes the bands. */
  private equalize(sidechain: Float64Array | null, from: number, to: number): void {
    const hasSolo = !this.solos.isIdle;
    if (hasSolo) {
      soloInput.set(audio);
      soloRest.set(audio);
      this.solos.process(soloRest, null, from, to);
    }
    this.bands.process(audio, sidechain, from, to);
    amplify(this.bandsLevel, from, to);
    if (hasSolo) for (let i = 2 * from; i < 2 * to; i++) audio[i] += soloInput[i] - soloRest[i];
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

  private mixDry(from: number, to: number): void {
    this.bypass.render(values, from, to);
    for (let i = 2 * from; i < 2 * to; i++) {
      audio[i] = audio[i] * (1 - values[i >> 1]) + dry[i] * values[i >> 1];
    }
  }
}
