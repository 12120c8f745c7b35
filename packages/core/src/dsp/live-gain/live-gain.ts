import { clamp } from '../../math';
import { isResonator, type PluginState } from '../../state';
import type { MeteredIo } from '../engine/metered-io';
import { lagStep } from '../engine/timing';
import { gatedLufs } from '../loudness/gating';
import { WeightedEnergy } from '../loudness/weighted-energy';
import { LoudnessGuard } from './loudness-guard';
import { LoudnessMatcher } from './loudness-matcher';
import { AUTO_GAIN_RANGE_DB, masterGainDb } from './range';
import { STEP_SEC, stepsIn } from './step-history';

/** Hum under a low cut would ask for far more gain than any music does. */
const MAX_OVER_ESTIMATE_DB = 15;
const GUARD = { attackSec: 0.0005, releaseSec: 0.15 };
/**
 * A sample is damage if its square is over `any` (+18 dBFS), or if it stands alone, over `lone`
 * (−12 dBFS) and 30 dB over the mean of the last second.
 */
const DAMAGE = { any: 64, lone: 1 / 16, ratio: 1000 };
/** Filters ring with a damaged sample, so the match waits this long. */
const DAMAGE_STEPS = stepsIn(3);

/**
 * Auto gain for a sound that can't be measured ahead. It starts from an estimate, and corrects that
 * by the loudness that goes into the engine and comes out.
 */
export class LiveGain {
  /** Whether the gain rests on sound or on a saved gain, and not on the estimate alone. */
  isKnown = false;
  private estimateDb = 0;
  private readonly matcher = new LoudnessMatcher();
  private guard = new LoudnessGuard();
  private readonly inputEnergy: WeightedEnergy;
  private readonly outputEnergy: WeightedEnergy;
  private readonly stepFrames: number;
  private readonly attack: number;
  private readonly release: number;
  private guardGain = 1;
  private masterPower = 1;
  private bandsKey = '';
  private hasResonator = false;
  private waitSteps = 0;
  /** The input's K-weighted energy in the piece that is being processed, and its recent power. */
  private pieceDry = 0;
  private inputPower = 0;
  private readonly step = { frames: 0, dry: 0, wet: 0, limited: 0 };

  constructor(private readonly sampleRate: number) {
    this.inputEnergy = new WeightedEnergy(sampleRate);
    this.outputEnergy = new WeightedEnergy(sampleRate);
    this.stepFrames = STEP_SEC * sampleRate;
    this.attack = lagStep(1 / sampleRate, GUARD.attackSec);
    this.release = lagStep(1 / sampleRate, GUARD.releaseSec);
  }

  /** Without what the guard takes off. */
  get gainDb(): number {
    return this.estimateDb + this.matcher.gainDb;
  }

  set({ bands, master }: PluginState, estimateDb: number): void {
    const { min, max } = AUTO_GAIN_RANGE_DB;
    const highestDb = clamp(estimateDb + MAX_OVER_ESTIMATE_DB, 0, max);
    this.matcher.rangeDb = { min: min - estimateDb, max: highestDb - estimateDb };
    this.estimateDb = estimateDb;
    const bandsKey = JSON.stringify(bands.map((band) => ({ ...band, solo: false })));
    if (bandsKey !== this.bandsKey) this.matcher.forget();
    this.bandsKey = bandsKey;
    this.hasResonator = bands.some(isResonator);
    this.masterPower = 10 ** (masterGainDb(master) / 10);
    this.matcher.boostDb = Math.max(0, masterGainDb(master));
  }

  resume(gainDb: number): void {
    this.matcher.start(gainDb - this.estimateDb, true);
    this.isKnown = true;
  }

  /** Leaves the current step out of the match, as for solo, whose loudness is not to be matched. */
  skipStep(): void {
    this.waitSteps = Math.max(1, this.waitSteps);
  }

  clear(): void {
    this.inputEnergy.reset();
    this.outputEnergy.reset();
    this.guard = new LoudnessGuard();
    this.guardGain = 1;
  }

  /** Takes the engine's input, which `io` has just read. */
  listen(audio: Float64Array, io: MeteredIo, from: number, to: number): void {
    const energy = this.inputEnergy.ofPeriod(audio, from, to);
    let peak = 0;
    for (let i = 2 * from; i < 2 * to; i++) peak = Math.max(peak, audio[i] * audio[i]);
    const isLone = 4 * peak > io.leftEnergy + io.rightEnergy;
    const loneLimit = Math.max(DAMAGE.lone, DAMAGE.ratio * this.inputPower);
    if (peak > DAMAGE.any || (isLone && peak > loneLimit)) {
      this.waitSteps = DAMAGE_STEPS;
    } else this.inputPower += (energy - this.inputPower * (to - from)) / this.sampleRate;
    this.pieceDry = energy * this.masterPower;
  }

  /**
   * Takes the same frames after `gainDb`, and guards them. The gains are those that the limiters
   * have now. Returns whether a step has ended, and `gainDb` may have changed.
   */
  process(audio: Float64Array, inGain: number, outGain: number, from: number, to: number): boolean {
    const { step, pieceDry, stepFrames } = this;
    const energy = this.outputEnergy.ofPeriod(audio, from, to);
    if (!(energy < Infinity)) return false;
    const limited = energy * outGain ** 2;
    step.frames += to - from;
    step.dry += pieceDry;
    step.wet += energy / inGain ** 2;
    step.limited += limited;
    const allowed = this.guard.allow(
      (to - from) / stepFrames,
      pieceDry,
      limited,
      this.guardGain ** 2,
    );
    this.turnDown(audio, Math.sqrt(allowed), from, to);
    if (step.frames < stepFrames) return false;
    this.endStep();
    return true;
  }

  private turnDown(audio: Float64Array, target: number, from: number, to: number): void {
    let gain = this.guardGain;
    if (gain === 1 && target === 1) return;
    const rate = target < gain ? this.attack : this.release;
    for (let i = 2 * from; i < 2 * to; i += 2) {
      gain += rate * (target - gain);
      audio[i] *= gain;
      audio[i + 1] *= gain;
    }
    this.guardGain = gain > 1 - 1e-6 ? 1 : gain;
  }

  private isAudible(stepEnergy: number): boolean {
    return gatedLufs(stepEnergy / this.masterPower / this.step.frames) !== null;
  }

  private endStep(): void {
    const { step, matcher } = this;
    const hasInput = this.isAudible(step.dry);
    if (this.waitSteps > 0) this.waitSteps--;
    else if (hasInput || this.isAudible(step.limited)) {
      const power = 10 ** (matcher.gainDb / 10);
      step.wet /= power;
      step.limited /= power;
      matcher.hear(step, hasInput);
      this.isKnown = true;
    }
    this.guard.startStep(this.hasResonator);
    step.frames -= this.stepFrames;
    step.dry = step.wet = step.limited = 0;
  }
}
