import { isHarmonic, type Band } from '../../state';
import type { Setting } from '../design/setting';
import { canGlide, soundsTheSame } from './changes';
import type { Detector } from './detector';
import type { RegionLevel } from './region-peak';
import { createPeriod, nextTick } from './timing';
import type { BiquadCascade } from './biquad-cascade';

const FADE_SEC = 0.03;

const fadingAudio = createPeriod();

interface CascadeMakers {
  plain: () => BiquadCascade;
  /** Null where the processor never plays a comb. */
  comb: (() => BiquadCascade) | null;
}

/** Two cascades of a kind, so that one can fade into the other. */
type Pair = [BiquadCascade, BiquadCascade];

/** One band: its filter and its detector. It follows a new setting by glide or by crossfade. */
export class BandProcessor {
  /** Made when a band first needs them, so that a new engine doesn't hold up the audio thread. */
  private plainPair: Pair | null = null;
  private combPair: Pair | null = null;
  private target: Setting | null = null;
  private current: Setting | null = null;
  private cascade: BiquadCascade | null = null;
  private fadingOut: BiquadCascade | null = null;
  private readonly fadeFrames: number;
  private fadeLeft = 0;
  private isMetered = false;

  constructor(
    private readonly makers: CascadeMakers,
    private readonly detector: Detector,
    sampleRate: number,
  ) {
    this.fadeFrames = Math.round(FADE_SEC * sampleRate);
  }

  get changeDb(): number {
    return this.detector.changeDb;
  }

  get isIdle(): boolean {
    return !this.cascade && this.fadeLeft === 0 && !this.hasPendingChange;
  }

  /** Whether all that it puts out is from its target setting. */
  get isSettled(): boolean {
    return this.fadeLeft === 0 && !this.hasPendingChange;
  }

  get hasPendingChange(): boolean {
    return this.target !== this.current;
  }

  setTarget(setting: Setting | null): void {
    if (!soundsTheSame(setting, this.target)) this.target = setting;
    if (setting) this.cascadesFor(setting.band);
  }

  /** A metered band measures its region's level even while it has no dynamics. */
  setMetered(isMetered: boolean): void {
    const { detector } = this;
    if (isMetered && !this.isMetered) {
      if (detector.dynamics) detector.region.read();
      else detector.region.clear();
    }
    this.isMetered = isMetered;
  }

  readRegion(): RegionLevel {
    return this.detector.region.read();
  }

  /** Takes up the target setting at once, with empty memory. */
  restart(): void {
    this.detector.clear();
    this.startCascade();
    this.fadeLeft = 0;
  }

  /** Starts toward the target, between periods. Returns whether a comb had to be designed. */
  update(): boolean {
    const { target, current, cascade, detector } = this;
    if (target === current) return false;
    if (target && current && cascade && canGlide(current, target)) {
      this.current = target;
      detector.set(target.band, false);
      cascade.glideTo(target, detector);
    } else {
      if (this.fadeLeft > 0) return false;
      this.startCascade();
      this.fadingOut = cascade;
      this.fadeLeft = this.fadeFrames;
    }
    return target !== null && this.cascadesFor(target.band) === this.combPair;
  }

  flushDenormals(): void {
    this.cascade?.flushDenormals();
    if (this.detector.dynamics || this.isMetered) this.detector.region.flushDenormals();
  }

  process(audio: Float64Array, sidechain: Float64Array | null, from: number, to: number): void {
    const { cascade, detector } = this;
    const dynamics = cascade && detector.dynamics;
    if (this.isMetered && cascade && !dynamics) this.meterRegion(audio, from, to);
    if (!cascade || !(dynamics || cascade.isMoving)) return this.play(audio, from, to);
    if (from === 0) cascade.chooseTick(detector.longestTickFrames);
    if (dynamics) detector.setTickFrames(cascade.tickFrames);
    if (dynamics) detector.region.filter(audio, sidechain, from, to);
    for (let start = from, end; start < to; start = end) {
      end = Math.min(to, nextTick(start, cascade.tickFrames));
      if (start % cascade.tickFrames === 0) {
        if (dynamics) detector.tick();
        cascade.tick(detector);
      }
      if (dynamics) detector.region.scan(start, end);
      this.play(audio, start, end);
    }
  }

  private meterRegion(audio: Float64Array, from: number, to: number): void {
    const { region } = this.detector;
    region.filter(audio, null, from, to);
    region.scan(from, to);
    region.measure();
  }

  private cascadesFor(band: Band): Pair {
    const { plain, comb } = this.makers;
    if (comb && isHarmonic(band.type)) return (this.combPair ??= [comb(), comb()]);
    return (this.plainPair ??= [plain(), plain()]);
  }

  private startCascade(): void {
    const { target, detector } = this;
    this.current = target;
    if (!target) {
      this.cascade = null;
      return detector.clear();
    }
    const pair = this.cascadesFor(target.band);
    this.cascade = pair[0] === this.cascade ? pair[1] : pair[0];
    detector.set(target.band, true);
    this.cascade.start(target, detector);
  }

  /**
   * In a crossfade the old cascade's output fades out, and the new one's input fades in: a filter
   * that met the signal at full level would ring.
   */
  private play(audio: Float64Array, from: number, to: number): void {
    const fadeEnd = Math.min(to, from + this.fadeLeft);
    if (fadeEnd === from) return this.cascade?.process(audio, from, to);
    fadingAudio.set(audio);
    this.fadingOut?.processFadingOut(fadingAudio, from, fadeEnd);
    for (let i = 2 * from; i < 2 * fadeEnd; i += 2) {
      const t = --this.fadeLeft / this.fadeFrames;
      const old = t * t * t * (10 + t * (6 * t - 15));
      fadingAudio[i] *= old;
      fadingAudio[i + 1] *= old;
      audio[i] *= 1 - old;
      audio[i + 1] *= 1 - old;
    }
    this.cascade?.process(audio, from, to);
    for (let i = 2 * from; i < 2 * fadeEnd; i++) audio[i] += fadingAudio[i];
  }
}
