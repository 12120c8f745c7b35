// A long song is measured on a sample of its passages. The sample is stratified by level, since
// dynamics and limiters act on level, and the estimate of the whole song is its control variate.
import { integratedLufs } from '../../dsp';

/** About 2 s. */
const PASSAGE_STEPS = 24;
/** Its multiples, less their whole part, spread evenly for any count. */
const GOLDEN_RATIO = (Math.sqrt(5) - 1) / 2;

export interface Passage {
  firstStep: number;
  /** The estimated power of each step, and their mean. */
  estimated: Float64Array;
  power: number;
}

/** The measured power of each step, for some of the passages. */
export type Sample = ReadonlyMap<Passage, Float64Array>;

export const sum = (values: Float64Array): number => values.reduce((a, b) => a + b, 0);

export class Passages {
  /** Loudest first. */
  readonly all: Passage[] = [];

  constructor(
    private readonly estimated: Float64Array,
    private readonly stepSec: number,
  ) {
    const count = Math.ceil(estimated.length / PASSAGE_STEPS);
    const edge = (index: number) => Math.round((index * estimated.length) / count);
    for (let i = 0; i < count; i++) {
      const steps = estimated.subarray(edge(i), edge(i + 1));
      this.all.push({ firstStep: edge(i), estimated: steps, power: sum(steps) / steps.length });
    }
    this.all.sort((a, b) => b.power - a.power);
  }

  /**
   * A sample in order of time, which holds every smaller one. Half of a passage's chance goes by
   * its power. If it would leave few passages out, it is the whole song.
   */
  choose(count: number): Passage[] {
    const { all } = this;
    const total = sum(Float64Array.from(all, ({ power }) => power));
    let reached = 0;
    const ends = all.map(({ power }) => (reached += 1 / all.length + (power / total || 0)));
    const chosen = new Set(all.length <= 1.25 * count ? all : []);
    for (let turn = 0; chosen.size < Math.min(count, all.length); turn++) {
      const place = ((turn * GOLDEN_RATIO) % 1) * reached;
      chosen.add(all[ends.findIndex((end) => end > place)]);
    }
    return [...chosen].sort((a, b) => a.firstStep - b.firstStep);
  }

  /** The song's integrated loudness after a gain. It is exact if the sample has every passage. */
  lufs(sample: Sample, gainDb: number, estimated = this.estimated): number | null {
    const [measured, control] = [estimated.slice(), estimated.slice()];
    const stepsOf = ({ firstStep, estimated: { length } }: Passage) =>
      estimated.subarray(firstStep, firstStep + length);
    // The sampled passage that is nearest in level stands in for each, in both copies.
    const ranks = this.all.flatMap((passage, rank) => (sample.has(passage) ? rank : []));
    let nearest = 0;
    this.all.forEach((passage, rank) => {
      if (ranks[nearest + 1] - rank < rank - ranks[nearest]) nearest++;
      const standIn = this.all[ranks[nearest]];
      const [own, expected, heard] = [stepsOf(passage), stepsOf(standIn), sample.get(standIn)];
      const scale = standIn === passage ? 1 : sum(own) / sum(expected);
      if (!heard || !Number.isFinite(scale)) return;
      for (let i = 0; i < own.length; i++) {
        measured[passage.firstStep + i] = scale * heard[i % heard.length];
        control[passage.firstStep + i] = scale * expected[i % heard.length];
      }
    });
    const [sampled, expected, whole] = [measured, control, estimated].map((steps) =>
      integratedLufs(steps, this.stepSec, gainDb),
    );
    return sampled === null || expected === null || whole === null
      ? sampled
      : sampled + whole - expected;
  }

  /** The standard error of `lufs`, by the jackknife. */
  errorLu(sample: Sample, gainDb: number): number {
    const unsampled = 1 - sample.size / this.all.length;
    const lufs = this.lufs(sample, gainDb);
    if (unsampled === 0 || lufs === null) return 0;
    const squares = Float64Array.from(sample.keys(), (passage) => {
      const others = new Map(sample);
      others.delete(passage);
      return ((this.lufs(others, gainDb) ?? lufs) - lufs) ** 2;
    });
    return Math.sqrt(unsampled * sum(squares));
  }
}
