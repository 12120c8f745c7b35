import { dbToGain } from '../../math';
import { MAX_BANDS } from '../../state';
import type { Plan, Setting } from '../design/setting';
import type { BandProcessor } from './band-processor';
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
const NO_NOTES = new Array<boolean>(12).fill(false);

const notesAudio = createPeriod();
const gains = new Float64Array(PERIOD_FRAMES);

/** With no note in key and no amounts, a resonator's comb is its floor alone. */
const floorOf = ({ band, scale: { root, name, tuningA4Hz } }: Setting): Setting => ({
  band,
  scale: { root, name, notes: NO_NOTES, tuningA4Hz },
});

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

  /**
   * Returns the settings that are left for the bands. Auto gain is worked out for the scale, not for
   * the held notes, so they are first multiplied by what it divides by.
   */
  setTarget(
    plan: Plan,
    heldNotes: readonly number[] | null,
    autoDivisor: number,
  ): (Setting | null)[] {
    this.autoDivisor = autoDivisor;
    this.isPlayed = heldNotes !== null && plan.resonators.some(Boolean);
    this.hasHeldNotes = this.isPlayed && heldNotes?.length !== 0;
    return plan.resonators.map((resonator, index) => {
      if (!resonator) {
        this.banks[index]?.mute();
        return plan.bands[index];
      }
      if (heldNotes) this.banks[index] ??= new ResonatorBank(resonator, this.sampleRate);
      this.banks[index]?.play(resonator, heldNotes);
      return heldNotes ? floorOf(resonator) : plan.bands[index];
    });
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
