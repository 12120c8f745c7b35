import { isHarmonic, type Band } from '../../state';
import type { Setting } from '../design/setting';
import { canGlide, soundsTheSame } from './changes';
import type { Detector } from './detector';
import { createPeriod, nextTick } from './timing';
import type { Voice } from './voice';

const FADE_SEC = 0.03;

const leavingAudio = createPeriod();

/** Two voices of each kind, so that one can fade into the other. */
interface Voices {
  plain: [Voice, Voice];
  /** Null where the slot never plays a comb. */
  comb: [Voice, Voice] | null;
}

/** One place in the chain. It follows the setting that it is given, by glide or by crossfade. */
export class Slot {
  private wanted: Setting | null = null;
  private playing: Setting | null = null;
  private voice: Voice | null = null;
  private leaving: Voice | null = null;
  private readonly fadeFrames: number;
  private fadeLeft = 0;

  constructor(
    private readonly voices: Voices,
    private readonly detector: Detector,
    sampleRate: number,
  ) {
    this.fadeFrames = Math.round(FADE_SEC * sampleRate);
  }

  get changeDb(): number {
    return this.detector.changeDb;
  }

  get isIdle(): boolean {
    return !this.voice && this.fadeLeft === 0 && !this.isBehind;
  }

  get isBehind(): boolean {
    return this.wanted !== this.playing;
  }

  want(setting: Setting | null): void {
    if (!soundsTheSame(setting, this.wanted)) this.wanted = setting;
  }

  /** Takes up the wanted setting at once, with empty memory. */
  restart(): void {
    this.detector.clear();
    this.startVoice();
    this.fadeLeft = 0;
  }

  /** Starts toward the wanted setting, between periods. Returns whether that took a comb's design. */
  update(): boolean {
    const { wanted, playing, voice, detector } = this;
    if (wanted === playing) return false;
    if (wanted && playing && voice && canGlide(playing.band, wanted.band)) {
      this.playing = wanted;
      detector.set(wanted.band, voice.tickFrames, false);
      voice.glideTo(wanted, detector);
    } else {
      if (this.fadeLeft > 0) return false;
      this.startVoice();
      this.leaving = voice;
      this.fadeLeft = this.fadeFrames;
    }
    return wanted !== null && this.voicesFor(wanted.band) === this.voices.comb;
  }

  tidy(): void {
    this.voice?.tidy();
    if (this.detector.dynamics) this.detector.tidy();
  }

  process(audio: Float64Array, sidechain: Float64Array | null, from: number, to: number): void {
    const { voice, detector } = this;
    const dynamics = voice && detector.dynamics;
    if (!voice || !(dynamics || voice.isMoving)) return this.play(audio, from, to);
    if (dynamics) detector.filter(audio, sidechain, from, to);
    for (let start = from, end; start < to; start = end) {
      end = Math.min(to, nextTick(start, voice.tickFrames));
      if (start % voice.tickFrames === 0) {
        if (dynamics) detector.tick();
        voice.tick(detector);
      }
      if (dynamics) detector.listen(start, end);
      this.play(audio, start, end);
    }
  }

  private voicesFor(band: Band): [Voice, Voice] {
    return (isHarmonic(band.type) && this.voices.comb) || this.voices.plain;
  }

  private startVoice(): void {
    const { wanted, detector } = this;
    this.playing = wanted;
    if (!wanted) {
      this.voice = null;
      return detector.clear();
    }
    const pair = this.voicesFor(wanted.band);
    this.voice = pair[0] === this.voice ? pair[1] : pair[0];
    detector.set(wanted.band, this.voice.tickFrames, true);
    this.voice.start(wanted, detector);
  }

  /**
   * In a crossfade the old voice's output fades out, and the new voice's input fades in: a filter
   * that met the signal at full level would ring.
   */
  private play(audio: Float64Array, from: number, to: number): void {
    const fadeEnd = Math.min(to, from + this.fadeLeft);
    if (fadeEnd === from) return this.voice?.process(audio, from, to);
    leavingAudio.set(audio);
    this.leaving?.coast(leavingAudio, from, fadeEnd);
    for (let i = 2 * from; i < 2 * fadeEnd; i += 2) {
      const t = --this.fadeLeft / this.fadeFrames;
      const old = t * t * t * (10 + t * (6 * t - 15));
      leavingAudio[i] *= old;
      leavingAudio[i + 1] *= old;
      audio[i] *= 1 - old;
      audio[i + 1] *= 1 - old;
    }
    this.voice?.process(audio, from, to);
    for (let i = 2 * from; i < 2 * fadeEnd; i++) audio[i] += leavingAudio[i];
  }
}
