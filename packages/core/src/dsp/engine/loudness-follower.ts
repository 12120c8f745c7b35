import { K_WEIGHTING_SECTIONS, kWeightingSections } from '../loudness/k-weighting';
import { createMemory, runStill, tidyMemory } from './kernel';
import { createPeriod, lagStep, PERIOD_FRAMES } from './timing';

const ATTACK_SEC = 0.05;
const RELEASE_SEC = 0.7;
/** −200 dB: the power never sinks under this, and so never into denormal numbers. */
const LEAST_POWER = 1e-20;

const weighted = createPeriod();

/** An envelope of K-weighted power, which rises quickly and falls slowly. */
export class LoudnessFollower {
  power = LEAST_POWER;
  private readonly coefs: Float64Array;
  private readonly memory = createMemory(K_WEIGHTING_SECTIONS);
  private readonly attackStep: number;
  private readonly releaseStep: number;
  private energy = 0;

  constructor(sampleRate: number) {
    this.coefs = kWeightingSections(sampleRate);
    this.attackStep = lagStep(PERIOD_FRAMES / sampleRate, ATTACK_SEC);
    this.releaseStep = lagStep(PERIOD_FRAMES / sampleRate, RELEASE_SEC);
  }

  reset(): void {
    this.memory.fill(0);
    this.power = LEAST_POWER;
    this.energy = 0;
  }

  listen(audio: Float64Array, from: number, to: number): void {
    weighted.set(audio);
    runStill(this.coefs, this.memory, K_WEIGHTING_SECTIONS, weighted, from, to);
    let { energy } = this;
    for (let i = 2 * from; i < 2 * to; i++) energy += weighted[i] * weighted[i];
    this.energy = energy;
  }

  /** Moves the envelope toward the power of the period that has just ended. */
  step(): void {
    const distance = LEAST_POWER + this.energy / PERIOD_FRAMES - this.power;
    this.power += distance * (distance > 0 ? this.attackStep : this.releaseStep);
    this.energy = 0;
    tidyMemory(this.memory, K_WEIGHTING_SECTIONS);
    if (!(this.power < Infinity)) this.reset();
  }
}
