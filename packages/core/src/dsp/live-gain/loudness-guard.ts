import { clamp } from '../../math';
import { STEP_SEC, StepHistory, stepsIn } from './step-history';

const WINDOW = stepsIn(2);
/** 2.4 and 2.6 LU. A young window aims lower, so that its end needs no sudden cut. */
const MAX_RATIO = { young: 1.73, whole: 1.84 };
/** The guard never takes the output more than 10 LU under the input. */
const LEAST_RATIO = 0.1;
/** What a window has left is spread over at least this share of the time that it has run. */
const LEAST_OUTLOOK = 0.06;
/** The input may fade, so the guard counts on only these shares of its usual and its latest level. */
const EXPECTED_SHARE = { usual: 0.6, latest: 0.08 };
const GAP_MEMORY = stepsIn(8);
/** The input is fading where it lies, for `leastSteps`, under the dip that every recent window had. */
const FADE = { dipSteps: stepsIn(0.1), margin: 1.1, leastSteps: stepsIn(0.15) };
/**
 * Filters ring on when the input stops, and the guard leaves that alone. In such a tail the input
 * is 25 dB under the music and 10 dB under the output, and the output is under its peak.
 */
const TAIL = { inputShare: 0.003, ratio: 10, peakShare: 0.8, faintShare: 0.01 };
/** A tail that outlasts a gap is not held against the sound after it. */
const GAP_STEPS = stepsIn(0.5);
/** The music's level and the output's peak fall by 3 dB a second. */
const FALL = 0.5 ** STEP_SEC;

/** The sound from some moment until now: its length in steps, and its energies. */
const emptySpan = () => ({ steps: 0, dry: 0, wet: 0, out: 0 });
type Span = ReturnType<typeof emptySpan>;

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
  private allowed = 1;
  private stepShare = 0;
  private tailSteps = 0;
  // Energies for one step: the input's mean over the last window, the level under which it is
  // fading, its peak, and the output's peak.
  private usualDry = 0;
  private fadingDry = 0;
  private musicDry = 0;
  private peakWet = 0;
  /** The input's mean over its lowest step, before the last window. */
  private gapDepth = Infinity;

  /** `hasRing` says that the output may ring on over an input that fades. */
  startStep(hasRing: boolean): void {
    const { dry, wet, out } = this;
    this.musicDry = Math.max(dry.running, FALL * this.musicDry);
    this.peakWet = Math.max(wet.running, FALL * this.peakWet);
    dry.push();
    wet.push();
    out.push();
    this.stepShare = 0;
    this.usualDry = dry.sum(WINDOW) / WINDOW;
    this.gapDepth = dry.dipDepth(1, GAP_MEMORY, WINDOW);
    this.fadingDry = 0;
    for (let age = 0; hasRing && age < GAP_MEMORY; age += WINDOW) {
      const level = Math.min(this.usualDry, dry.sum(WINDOW, age) / WINDOW);
      const dip = level / dry.dipDepth(FADE.dipSteps, WINDOW, age);
      this.fadingDry = Math.max(this.fadingDry, FADE.margin * dip);
    }
  }

  /**
   * Takes a piece of sound that lasts `steps`, and the power gain that the guard has now. Gives the
   * highest power gain that is safe from here on, up to 1.
   */
  allow(steps: number, dry: number, wet: number, powerGain: number): number {
    const { excess } = this;
    this.stepShare += steps;
    this.dry.running += dry;
    this.wet.running += wet;
    this.out.running += wet * powerGain;
    excess.steps += steps;
    const isPause = dry <= TAIL.inputShare * this.musicDry * steps && wet > TAIL.ratio * dry;
    if (isPause && wet < TAIL.peakShare * this.peakWet * steps) {
      this.tailSteps += steps;
      if (this.tailSteps > GAP_STEPS) {
        this.wet.clear();
        this.out.clear();
      }
      // The gain comes back only once the tail is faint, so that it does not swell.
      return wet < TAIL.faintShare * powerGain * this.peakWet * steps ? 1 : powerGain;
    }
    this.tailSteps = 0;
    excess.dry += dry;
    excess.wet += wet;
    excess.out += wet * powerGain;
    this.checkWindows();
    return this.allowed;
  }

  private checkWindows(): void {
    const { excess, window } = this;
    if (excess.wet <= MAX_RATIO.young * excess.dry || excess.steps > WINDOW) {
      excess.steps = excess.dry = excess.wet = excess.out = 0;
    }
    this.allowed = 1;
    this.check(excess);
    for (let count = 0; count < WINDOW; count++) {
      window.steps = count + this.stepShare;
      window.dry = this.dry.sumUntilNow(count);
      window.wet = this.wet.sumUntilNow(count);
      window.out = this.out.sumUntilNow(count);
      this.check(window);
    }
  }

  /**
   * Lowers `allowed` to what this span leaves. The sound of its later half is taken to go on for as
   * long as the span has, and after that to be as loud as the input.
   */
  private check({ steps, dry, wet, out }: Span): void {
    if (wet <= MAX_RATIO.young * dry) return;
    const { stepShare, usualDry, fadingDry } = this;
    const half = Math.floor(steps / 2);
    const latestDry = Math.min(dry / steps, this.dry.sumUntilNow(half) / (half + stepShare));
    const latestWet = Math.min(wet / steps, this.wet.sumUntilNow(half) / (half + stepShare));

    // An input that has fallen is expected back only as far as it has dipped before, and four
    // decibels lower for each decibel of a fade.
    const fadeSteps = Math.max(half, FADE.leastSteps);
    const level = this.dry.sumUntilNow(fadeSteps) / (fadeSteps + stepShare);
    const fade = level < fadingDry ? (level * level) / (fadingDry * fadingDry) : 1;
    const usual = Math.min(usualDry * fade * fade, (dry / steps) * (this.gapDepth - 1) || 0);
    const expected = Math.max(EXPECTED_SHARE.latest * latestDry, EXPECTED_SHARE.usual * usual);

    const rest = WINDOW - steps;
    const outlook = Math.max(LEAST_OUTLOOK, Math.min(1, rest / steps));
    const soon = clamp(expected, latestDry, dry / steps) * outlook * steps;
    const later = expected * Math.max(0, rest - steps);
    const ratio = MAX_RATIO.whole + outlook * (MAX_RATIO.young - MAX_RATIO.whole);
    const budget = ratio * (dry + soon + later) - out;
    const demand = latestWet * outlook * steps + later;
    const gain = Math.max(budget / demand, (LEAST_RATIO * dry) / wet);
    if (gain < this.allowed) this.allowed = gain;
  }
}
