import { isHarmonic, isResonator, type Band, type Scale } from '../../state';
import { hasEmptyScale, ReusedSetting, type Setting } from '../design/setting';
import { AttackGate } from './attack-gate';
import { canGlide, soundsTheSame } from './changes';
import type { Detector } from './detector';
import { createPeriod, nextTick } from './timing';
import type { BiquadCascade } from './biquad-cascade';

const FADE_SEC = 0.03;

const fadingAudio = createPeriod();

interface CascadeMakers {
  plain: () => BiquadCascade;
  /** Null where the processor never plays a comb. */
  comb: (() => BiquadCascade) | null;
}

/** What the harmonic bands follow now. */
export interface Sounding {
  scale: Scale;
  chord: readonly number[];
  /** The keyboard's pitch classes, or null while it isn't played. */
  heldNotes: readonly number[] | null;
}

/** Two cascades of a kind, so that one can fade into the other. */
type Pair = [BiquadCascade, BiquadCascade];

/** One band: its filter and its detector. It follows a new setting by glide or by crossfade. */
export class BandProcessor {
  hasPendingChange = false;
  /** Made when a band first needs them, so that a new engine doesn't hold up the audio thread. */
  private plainPair: Pair | null = null;
  private combPair: Pair | null = null;
  private gate: AttackGate | null = null;
  private readonly reused = { target: new ReusedSetting(), current: new ReusedSetting() };
  private target: Setting | null = null;
  private current: Setting | null = null;
  private cascade: BiquadCascade | null = null;
  private fadingOut: BiquadCascade | null = null;
  private readonly fadeFrames: number;
  private fadeLeft = 0;

  constructor(
    private readonly makers: CascadeMakers,
    readonly detector: Detector,
    private readonly sampleRate: number,
  ) {
    this.fadeFrames = Math.round(FADE_SEC * sampleRate);
  }

  get isIdle(): boolean {
    return !this.cascade && this.fadeLeft === 0 && !this.hasPendingChange;
  }

  /** Whether all that it puts out is from its target setting. */
  get isSettled(): boolean {
    return this.fadeLeft === 0 && !this.hasPendingChange;
  }

  /** A played resonator keeps only its floor here. Any other harmonic band with no notes is off. */
  setTarget(band: Band | null, { scale, chord, heldNotes }: Sounding): void {
    this.target = null;
    if (band) {
      this.prepare(band);
      const target = this.reused.target.set(band, scale, chord);
      const isPlayed = heldNotes !== null && isResonator(band);
      if (isPlayed) target.dropNotes();
      if (isPlayed || !hasEmptyScale(target)) this.target = target;
    }
    this.hasPendingChange = !soundsTheSame(this.target, this.current);
  }

  /** Takes up the target setting at once, with empty memory. */
  restart(): void {
    this.detector.clear();
    this.takeTarget(true);
    this.startCascade();
    this.gate?.clear();
    this.fadeLeft = 0;
  }

  /** Starts toward the target, between periods. Returns whether a comb had to be designed. */
  update(): boolean {
    const { target, current, cascade } = this;
    if (!this.hasPendingChange) return false;
    if (target && current && cascade && canGlide(current, target)) {
      this.takeTarget(false);
      cascade.glideTo(target, this.detector);
    } else {
      if (this.fadeLeft > 0) return false;
      this.takeTarget(true);
      this.startCascade();
      this.fadingOut = cascade;
      this.fadeLeft = this.fadeFrames;
    }
    return target !== null && this.cascadesFor(target.band) === this.combPair;
  }

  flushDenormals(): void {
    this.cascade?.flushDenormals();
    this.detector.flushDenormals();
  }

  process(audio: Float64Array, sidechain: Float64Array | null, from: number, to: number): void {
    const { cascade, detector, gate } = this;
    if (detector.isListening) detector.listen(audio, sidechain, from, to);
    const hasAttacks = gate?.remove(audio, from, to);
    if (cascade && (detector.dynamics || cascade.isMoving)) {
      this.playInTicks(cascade, audio, from, to);
    } else {
      if (detector.isListening) detector.scan(from, to);
      this.play(audio, from, to);
    }
    if (hasAttacks) gate?.restore(audio, from, to);
  }

  /** Allocates what the band needs, so that `process` doesn't have to. */
  private prepare(band: Band): void {
    if (this.cascadesFor(band) !== this.combPair) return;
    this.gate ??= new AttackGate(this.sampleRate);
    this.detector.prepareNotes();
  }

  private cascadesFor(band: Band): Pair {
    const { plain, comb } = this.makers;
    if (comb && isHarmonic(band.type)) return (this.combPair ??= [comb(), comb()]);
    return (this.plainPair ??= [plain(), plain()]);
  }

  /** Makes the target current, for the detector and the gate. */
  private takeTarget(isNewShape: boolean): void {
    const { target, detector } = this;
    this.current = target && this.reused.current.set(target.band, target.scale);
    this.hasPendingChange = false;
    if (target) detector.set(target, isNewShape);
    else detector.clear();
    // A played resonator has no notes here, and needs the attacks: they are what strikes it.
    const keepsAttacks =
      target?.band.keepAttacks && isHarmonic(target.band.type) && !hasEmptyScale(target);
    this.gate?.listenTo(keepsAttacks ? target.band.channel : null);
  }

  private startCascade(): void {
    const { current, detector } = this;
    if (!current) {
      this.cascade = null;
      return;
    }
    const pair = this.cascadesFor(current.band);
    this.cascade = pair[0] === this.cascade ? pair[1] : pair[0];
    this.cascade.start(current, detector);
    this.cascade.chooseTick(detector.longestTickFrames, detector);
  }

  private playInTicks(cascade: BiquadCascade, audio: Float64Array, from: number, to: number): void {
    const { detector } = this;
    if (from === 0) cascade.chooseTick(detector.longestTickFrames, detector);
    detector.setTickFrames(cascade.tickFrames);
    for (let start = from, end; start < to; start = end) {
      end = Math.min(to, nextTick(start, cascade.tickFrames));
      if (start % cascade.tickFrames === 0) {
        detector.tick(start);
        cascade.tick(detector);
      }
      detector.scan(start, end);
      this.play(audio, start, end);
    }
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
