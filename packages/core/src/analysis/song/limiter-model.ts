import type { MasterSettings } from '../../state';
import { ExcerptFilter, type Response } from './excerpt-filter';
import { EXCERPT_STEPS, type Excerpt } from './excerpts';
import { canReach, Crest, predictMakeUp } from './limiter-loss';
import { masterBoostDb } from './make-up';
import type { Spectrogram } from './spectrogram';
import type { Gains, Steps } from './step-powers';
import { STEPS_PER_HOP } from './timing';

const FEWEST_EXCERPTS = 16;
const MOST_EXCERPTS = 64;
/** The error is about half the loss over the root of the count, and this many keep it to 0.04 LU. */
const excerptsFor = (lossLu: number): number =>
  Math.min(MOST_EXCERPTS, Math.ceil((lossLu / 2 / 0.04) ** 2));

/** In an order that samples the song by its loudness, since loud passages lose most. */
function byImportance(excerpts: readonly Excerpt[], { weighted }: Steps): Excerpt[] {
  const powerOf = ({ step }: Excerpt) =>
    weighted.subarray(step + 1, step + EXCERPT_STEPS).reduce((total, power) => total + power, 0);
  return excerpts
    .map((excerpt) => ({ excerpt, turn: excerpt.rank / powerOf(excerpt) }))
    .filter(({ turn }) => Number.isFinite(turn))
    .sort((a, b) => a.turn - b.turn)
    .map(({ excerpt }) => excerpt);
}

/** The song on its way to the limiter. */
interface Sound {
  gainsOf(frame: number): Gains;
  /** After those gains. */
  steps: Steps;
  /** What it is then amplified by. */
  gainDb: number;
}

/** Finds the gain that makes up for the output limiter, playing no more excerpts than that needs. */
export class LimiterModel {
  private filter?: ExcerptFilter;
  private crests: Crest[] = [];

  constructor(private readonly spectrogram: Spectrogram) {}

  /** With `keepsCrests` it plays none, and goes by those of the last time. */
  makeUpDb(sound: Sound, master: MasterSettings, keepsCrests: boolean): number {
    const { excerpts } = this.spectrogram;
    if (!keepsCrests) this.crests = [];
    const available = keepsCrests ? this.crests : excerpts;
    if (!master.outLimiter.enabled || available.length === 0) return 0;

    const { steps } = sound;
    const scale = 10 ** (sound.gainDb / 10);
    // The gates judge the level that is heard.
    const song = { ...steps, weighted: steps.weighted.map((power) => power * scale) };
    const masterDb = master.inputGainDb + master.outputGainDb - masterBoostDb(master);
    const ceilingDb = master.outLimiter.ceilingDb - masterDb - sound.gainDb;
    if (!canReach(song, ceilingDb)) return 0;
    const predict = () => predictMakeUp(song, this.crests, ceilingDb);
    if (keepsCrests) return predict().gainDb;

    const filter = (this.filter ??= new ExcerptFilter(this.spectrogram));
    const responses = new Map<Gains, Response>();
    const queue = byImportance(excerpts, song);
    const playUpTo = (count: number) => {
      for (const excerpt of queue.slice(this.crests.length, count)) {
        const gains = sound.gainsOf(Math.round(excerpt.step / STEPS_PER_HOP));
        const response =
          responses.get(gains) ??
          filter.responseOf(gains, master.bassMono ? master.bassMonoHz : null);
        responses.set(gains, response);
        this.crests.push(new Crest(filter.play(excerpt, response), excerpt.step, song.powers));
      }
    };
    playUpTo(FEWEST_EXCERPTS);
    const first = predict();
    if (excerptsFor(first.lossLu) <= FEWEST_EXCERPTS) return first.gainDb;
    playUpTo(excerptsFor(first.lossLu));
    return predict().gainDb;
  }
}
