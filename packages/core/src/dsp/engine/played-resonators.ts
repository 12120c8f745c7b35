import { dbToGain } from '../../math';
import { isResonator, MAX_BANDS, type Band } from '../../state';
import type { BandProcessor, Sounding } from './band-processor';
import { GlidingValue } from './gliding-value';
import { LoudnessFollower } from './loudness-follower';
import { ResonatorBank } from './resonator-bank';
import { createPeriod, PERIOD_FRAMES } from './timing';

/** +9 dB. A note that the input hardly excites stays quiet. */
const MOST_GAIN = 2.8;
/** −1.7 dB against the input: a ring fills the gaps between hits, and the floor adds to it. */
const NOTES_LEVEL = 0.82;
/** A ring takes time to build. A gain that rose at once to meet it would overshoot. */
const RISE_DB_PER_SEC = 20;

const notesAudio = createPeriod();
const gains = new Float64Array(PERIOD_FRAMES);

/**
 * Lets the keyboard play the resonators. Each keeps only its floor among the bands, and gets a bank
 * after them for its notes.
 *
 * A gain that makes noise sing makes a tone on the same note far too loud, so the notes' level
 * follows the loudness of the bands' input.
 */
export class PlayedResonators {
  /** By band index. A bank is made when its band is first played. */
  private readonly banks = new Array<ResonatorBank | null>(MAX_BANDS).fill(null);
  private readonly inputLoudness: LoudnessFollower;
  private readonly notesLoudness: LoudnessFollower;
  private readonly gain: GlidingValue;
  private readonly riseStep: number;
  private autoDivisor = 1;
  /** What brings the notes to the input's loudness. It never rises on a ring that dies away. */
  private levelGain = 1;
  isPlayed = false;
  private hasHeldNotes = false;
  /** True from the first key until the last ring has faded. */
  private isActive = false;

  constructor(private readonly sampleRate: number) {
    this.inputLoudness = new LoudnessFollower(sampleRate);
    this.notesLoudness = new LoudnessFollower(sampleRate);
    this.riseStep = dbToGain((RISE_DB_PER_SEC * PERIOD_FRAMES) / sampleRate);
    this.gain = new GlidingValue(1, sampleRate);
  }

  /** Auto gain is for the scale, not for the held notes, so they are multiplied by its divisor. */
  setAutoDivisor(autoDivisor: number): void {
    this.autoDivisor = autoDivisor;
  }

  setTarget(bands: (Band | null)[], { scale, heldNotes }: Sounding): void {
    this.isPlayed = false;
    for (let index = 0; index < MAX_BANDS; index++) {
      const band = bands[index];
      if (!band || !isResonator(band)) {
        this.banks[index]?.mute();
        continue;
      }
      this.isPlayed = heldNotes !== null;
      if (heldNotes) this.banks[index] ??= new ResonatorBank(band, scale, this.sampleRate);
      this.banks[index]?.play(band, scale, heldNotes);
    }
    this.hasHeldNotes = this.isPlayed && heldNotes?.length !== 0;
  }

  restart(): void {
    for (const bank of this.banks) bank?.restart();
    this.isActive = false;
  }

  startPeriod(bands: readonly BandProcessor[]): void {
    const { inputLoudness, notesLoudness, gain } = this;
    if (!this.isActive) {
      if (!this.isPlayed) return;
      inputLoudness.reset();
      notesLoudness.reset();
      this.levelGain = 1;
      gain.set(this.autoDivisor);
      gain.finish();
    }
    this.isActive = this.isPlayed;
    for (let i = 0; i < MAX_BANDS; i++) {
      const bank = this.banks[i];
      bank?.startPeriod(bands[i]);
      if (bank?.isSounding) this.isActive = true;
    }
    inputLoudness.step();
    notesLoudness.step();
    const highest = Math.min(MOST_GAIN, this.levelGain * (this.hasHeldNotes ? this.riseStep : 1));
    this.levelGain = Math.min(
      highest,
      NOTES_LEVEL * Math.sqrt(inputLoudness.power / notesLoudness.power),
    );
    gain.set(this.levelGain * this.autoDivisor);
  }

  /** Takes the bands' input. */
  listen(audio: Float64Array, from: number, to: number): void {
    if (this.isActive) this.inputLoudness.listen(audio, from, to);
  }

  /** Adds the notes to the bands' output. */
  process(audio: Float64Array, from: number, to: number): void {
    if (!this.isActive) return;
    notesAudio.set(audio);
    for (let i = 0; i < MAX_BANDS; i++) this.banks[i]?.process(notesAudio, from, to);
    for (let i = 2 * from; i < 2 * to; i++) notesAudio[i] -= audio[i];
    this.notesLoudness.listen(notesAudio, from, to);
    this.gain.render(gains, from, to);
    for (let i = 2 * from; i < 2 * to; i++) audio[i] += gains[i >> 1] * notesAudio[i];
  }
}
