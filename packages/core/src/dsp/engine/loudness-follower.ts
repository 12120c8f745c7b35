import { WeightedEnergy } from '../loudness/weighted-energy';
import { lagStep, PERIOD_FRAMES } from './timing';

const ATTACK_SEC = 0.05;
const RELEASE_SEC = 0.7;
/** −200 dB: the power never sinks under this, and so never into denormal numbers. */
const LEAST_POWER = 1e-20;

/** An envelope of K-weighted power, which rises quickly and falls slowly. */
export class LoudnessFollower {
  power = LEAST_POWER;
  private readonly weighting: WeightedEnergy;
  private readonly attackStep: number;
  private readonly releaseStep: number;
  private energy = 0;

  constructor(sampleRate: number) {
    this.weighting = new WeightedEnergy(sampleRate);
    this.attackStep = lagStep(PERIOD_FRAMES / sampleRate, ATTACK_SEC);
    this.releaseStep = lagStep(PERIOD_FRAMES / sampleRate, RELEASE_SEC);
  }

  reset(): void {
    this.weighting.reset();
    this.power = LEAST_POWER;
    this.energy = 0;
  }

  listen(audio: Float64Array, from: number, to: number): void {
    this.energy += this.weighting.ofPeriod(audio, from, to);
  }

  /** Moves the envelope toward the power of the period that has just ended. */
  step(): void {
    const distance = LEAST_POWER + this.energy / PERIOD_FRAMES - this.power;
    this.power += distance * (distance > 0 ? this.attackStep : this.releaseStep);
    this.energy = 0;
    if (!(this.power < Infinity)) this.reset();
  }
}
