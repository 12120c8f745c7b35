import { STEP_SEC, StepHistory, stepsIn } from './step-history';

const WINDOW = stepsIn(2);
/** 2.5 and 2.8 LU. A young window aims lower, so that its end needs no sudden cut. */
const MAX_RATIO = { young: 1.77, whole: 1.92 };
/** The guard never takes the output more than 6 LU under the input. */
const LEAST_RATIO = 0.25;
/** What a window has left is spread over at least this share of the time that it has run. */
const LEAST_OUTLOOK = 0.05;
/** The input may fade, so the guard counts on only these shares of its usual and its latest level. */
const EXPECTED_SHARE = { usual: 0.6, latest: 0.1 };
const GAP_MEMORY = stepsIn(8);
/**
 * Filters ring on when the input stops, and the guard leaves that alone. In such a tail the input
 * is 25 dB under the music and 10 dB under the output, and the output is under its peak.
 */
const TAIL = { inputShare: 0.003, ratio: 10, peakShare: 0.8, faintShare: 0.01 };
/** The music's level and the output's peak fall by 3 dB a second. */
const FALL = 0.5 ** STEP_SEC;

/** The sound from some moment until now: its length in steps, and its energies. */
const emptySpan = () => ({ steps: 0, dry: 0, wet: 0, out: 0 });
type Span = ReturnType<typeof emptySpan>;

function extend(span: Span, steps: number, dry: number, wet: number, out: number): void {
  span.steps += steps;
  span.dry += dry;
  span.wet += wet;
  span.out += out;
}

/**
 * Keeps every 2 s of output within 3 LU of the input, with no look-ahead. For each window that is
 * still open, it finds the gain at which the window would end on the limit, and takes the lowest.
 * Energies are K-weighted: `dry` of the input, `wet` before the guard, and `out` after it.
 */
export class LoudnessGuard {
  private readonly dry = new StepHistory(WINDOW + GAP_MEMORY);
  private readonly wet = new StepHistory(WINDOW);
  private readonly out = new StepHistory(WINDOW);
  /** Windows open with each step, and this one at the very piece where the output went over. */
  private readonly excess = emptySpan();
  private readonly window = emptySpan();
  private stepShare = 0;
  // Energies for one step: the input's mean over the last window, its peak, and the output's peak.
  private usualDry = 0;
  private musicDry = 0;
  private peakWet = 0;
  /** The input's mean over its lowest step, before the last window. */
  private gapDepth = Infinity;

  startStep(): void {
    const { byAge } = this.dry;
    this.usualDry = this.dry.sum(WINDOW) / WINDOW;
    this.musicDry = Math.max(byAge[0], FALL * this.musicDry);
    this.peakWet = Math.max(this.wet.byAge[0], FALL * this.peakWet);
    let lowest = Infinity;
    for (let age = WINDOW; age < byAge.length; age++) lowest = Math.min(lowest, byAge[age]);
    this.gapDepth = lowest > 0 ? this.dry.sum(GAP_MEMORY, WINDOW) / GAP_MEMORY / lowest : Infinity;
    this.stepShare = 0;
    for (const history of [this.dry, this.wet, this.out]) history.push(0);
  }

  /**
   * Takes a piece of sound that lasts `steps`, and the power gain that the guard has now. Gives the
   * highest power gain that is safe from here on, up to 1.
   */
  allow(steps: number, dry: number, wet: number, powerGain: number): number {
    const { excess, window } = this;
    const [drys, wets, outs] = [this.dry.byAge, this.wet.byAge, this.out.byAge];
    this.stepShare += steps;
    drys[0] += dry;
    const isPause = dry <= TAIL.inputShare * this.musicDry * steps && wet > TAIL.ratio * dry;
    if (isPause && wet < TAIL.peakShare * this.peakWet * steps) {
      excess.steps += steps;
      // The gain comes back only once the tail is faint, so that it does not swell.
      return wet < TAIL.faintShare * this.peakWet * steps ? 1 : powerGain;
    }
    wets[0] += wet;
    outs[0] += wet * powerGain;

    extend(excess, steps, dry, wet, wet * powerGain);
    if (excess.wet <= MAX_RATIO.young * excess.dry || excess.steps > WINDOW) {
      excess.steps = excess.dry = excess.wet = excess.out = 0;
    }
    let allowed = this.allowedBy(excess);
    window.steps = window.dry = window.wet = window.out = 0;
    for (let age = 0; age < WINDOW; age++) {
      extend(window, age === 0 ? this.stepShare : 1, drys[age], wets[age], outs[age]);
      allowed = Math.min(allowed, this.allowedBy(window));
    }
    return allowed;
  }

  /** The sound is taken to go on for as long as it has, and after that to be 3 LU under the input. */
  private allowedBy({ steps, dry, wet, out }: Span): number {
    if (wet <= MAX_RATIO.young * dry) return 1;
    const rest = WINDOW - steps;
    const outlook = Math.max(LEAST_OUTLOOK, Math.min(1, rest / steps));
    // An input that has fallen is expected back only as far as it has dipped before.
    const latest = dry / steps;
    const usual = Math.min(this.usualDry, latest * (this.gapDepth - 1) || 0);
    const expected = Math.max(EXPECTED_SHARE.latest * latest, EXPECTED_SHARE.usual * usual);
    const later = expected * Math.max(0, rest - steps);
    const ratio = MAX_RATIO.whole + outlook * (MAX_RATIO.young - MAX_RATIO.whole);
    const budget = ratio * (dry * (1 + outlook) + later) - out;
    // A hit that has died away is not taken to come again.
    const half = Math.floor(steps / 2);
    const latestWet = (steps * this.wet.sum(half + 1)) / (half + this.stepShare);
    const demand = Math.min(wet, latestWet) * outlook + later / 2;
    return Math.min(1, Math.max(budget / demand, (LEAST_RATIO * dry) / wet));
  }
}
