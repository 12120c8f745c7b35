import { StepHistory, stepsIn } from './step-history';

const WINDOW = stepsIn(2);
/** 2.8 LU. A young window keeps some in reserve, so that its end needs no sudden cut. */
const MAX_RATIO = 1.92;
const RESERVE = 0.15;
/** The guard never takes the output more than 6 LU under the input. */
const LEAST_RATIO = 0.25;
/** What a window has left is spread over at least this share of the time that it has run. */
const LEAST_OUTLOOK = 0.05;
/** The input may fade, so only this share of what is expected is counted on, and less after an onset. */
const CAUTION = 0.6;
const ONSET_SHARE = 0.5;
const GAP_MEMORY = stepsIn(8);
/** An output 30 dB over the input, and no louder than the music has been, is a ring in a pause. */
const RING_RATIO = 1000;

/**
 * Keeps every 2 s of output within 3 LU of the input, with no look-ahead. For each window that is
 * still open, it finds the gain at which the window would end on the limit, and takes the lowest.
 * Energies are K-weighted: `dry` is the input's, and `wet` the output's before the guard.
 */
export class LoudnessGuard {
  private readonly dry = new StepHistory(WINDOW + GAP_MEMORY);
  private readonly wet = new StepHistory(WINDOW);
  private readonly out = new StepHistory(WINDOW + 1);
  /** The input's mean energy in a step of the last window. */
  private usualDry = 0;
  /** How far under its mean the input has dipped before. */
  private gapDepth = Infinity;

  startStep(): void {
    this.usualDry = this.dry.sum(WINDOW) / WINDOW;
    const { byAge } = this.dry;
    let lowest = Infinity;
    for (let age = WINDOW; age < byAge.length; age++) lowest = Math.min(lowest, byAge[age]);
    this.gapDepth = lowest > 0 ? this.dry.sum(GAP_MEMORY, WINDOW) / GAP_MEMORY / lowest : Infinity;
    for (const history of [this.dry, this.wet, this.out]) history.push(0);
  }

  /**
   * Takes a piece of the step, which ends `stepShare` of the way through it, and the power gain
   * that the guard has now. Gives the highest power gain that is safe from here on, up to 1.
   */
  allow(dry: number, wet: number, powerGain: number, stepShare: number): number {
    const [drys, wets, outs] = [this.dry.byAge, this.wet.byAge, this.out.byAge];
    drys[0] += dry;
    wets[0] += wet;
    const isRing = wet > RING_RATIO * dry && wets[0] < MAX_RATIO * this.usualDry * stepShare;
    if (isRing) return powerGain;
    outs[0] += wet * powerGain;

    let allowed = 1;
    for (let age = 0, drySum = 0, wetSum = 0, outSum = 0; age < WINDOW; age++) {
      drySum += drys[age];
      wetSum += wets[age];
      outSum += outs[age];
      if (wetSum <= (MAX_RATIO - RESERVE) * drySum) continue;
      const [past, rest] = [age + stepShare, WINDOW - age - stepShare];
      // The sound is taken to go on for as long as it has, and then to need no guarding.
      const outlook = Math.max(LEAST_OUTLOOK, Math.min(1, rest / past));
      // An input that has fallen is expected back only if it has had such gaps before.
      const lately = drySum / past;
      const expected = Math.max(
        ONSET_SHARE * lately,
        Math.min(this.usualDry, lately * this.gapDepth || 0),
      );
      const later = expected * Math.max(0, rest - past) * CAUTION;
      // The same sound may have begun within the step before.
      const early = Math.min(outs[age + 1], wetSum / past);
      const limit = MAX_RATIO - RESERVE * outlook;
      const budget = limit * (drySum * (1 + outlook) + later) - outSum - early;
      const demand = wetSum * outlook + later;
      allowed = Math.min(allowed, Math.max(budget / demand, (LEAST_RATIO * drySum) / wetSum));
    }
    return allowed;
  }

  clear(): void {
    for (const history of [this.dry, this.wet, this.out]) history.byAge.fill(0);
    this.startStep();
  }
}
