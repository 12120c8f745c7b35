import {
  bandCurveDb,
  createCurveGrid,
  kWeightingPower,
  responseDb,
  type CurveGrid,
} from '../../dsp';
import { clampTo, roundTo } from '../../math';
import { hzToMidi, pitchClassOf } from '../../music';
import { harmonyAt, isHarmonic } from '../../state';
import type { Band, PluginState, Scale, TimelineChange } from '../../state';
import type { SongAnalysis } from './analyser';
import { ABSOLUTE_GATE, gatedPower, gatingBlocks } from './gating';
import { LimiterModel } from './limiter-model';
import { sumFrames, type Spectrogram, type Spectrum } from './spectrogram';
import { CHANNELS, stepPowers, type Gains, type Steps } from './step-powers';

/** A curve that leaves almost nothing is not brought all the way back up. */
const AUTO_GAIN_RANGE_DB = { min: -60, max: 48 };
/** Pitched energy is what lies this near to a note, within this range. */
const PITCHED = { cents: 25, minHz: 100, maxHz: 4000 };

/** The part of the pitched energy that is on the scale's notes, from 0 to 1. */
export interface InKeyShare {
  before: number;
  after: number;
}

/** What an EQ does to a song, with its dynamics and input limiter at rest and no band soloed. */
export interface EqEffect {
  /** The gain that makes the song as loud with the bands and the output limiter as without them. */
  autoGainDb: number;
  /** The part of that which makes up for the limiter. */
  makeUpDb: number;
  /** Null if the song has no pitched energy. */
  inKey: InKeyShare | null;
}

function weigh({ mid, side }: Spectrum, gains: Gains): number {
  const { mid: midGains, side: sideGains } = gains;
  let midPower = 0;
  let sidePower = 0;
  for (let point = 0; point < mid.length; point++) {
    midPower += mid[point] * midGains[point];
    sidePower += side[point] * sideGains[point];
  }
  return midPower + sidePower;
}

const times = (gains: Gains, factors: Float64Array): Gains => ({
  mid: gains.mid.map((gain, point) => gain * factors[point]),
  side: gains.side.map((gain, point) => gain * factors[point]),
});

const toPower = (db: number): number => Math.exp((db * Math.LN10) / 10);

/** Measures one state after another on a song. A drag recomputes only the band that moved. */
export class EqEffectMeter {
  private readonly grid: CurveGrid;
  private readonly kWeights: Float64Array;
  private readonly limiter: LimiterModel;
  private cache = new Map<string, unknown>();
  private previousCache = this.cache;

  constructor(private readonly spectrogram: Spectrogram) {
    this.grid = createCurveGrid(spectrogram.freqsHz, spectrogram.sampleRate);
    this.kWeights = kWeightingPower(spectrogram.freqsHz, spectrogram.sampleRate);
    this.limiter = new LimiterModel(spectrogram);
  }

  /**
   * With no timeline, the active slot plays all through. A quick measurement, for a step of a drag,
   * takes the song to be as peaky as the last full one found it.
   */
  measure(state: PluginState, timeline: readonly TimelineChange[] = [], isQuick = false): EqEffect {
    [this.previousCache, this.cache] = [this.cache, new Map()];
    const { frames, hopSec } = this.spectrogram;
    const slots = frames.map(
      (_, frame) =>
        harmonyAt({ timeline: [...timeline], chords: [] }, frame * hopSec).slot ?? state.activeSlot,
    );
    const stereoGains = this.stereoGains(state);
    const slotGains: Gains[] = [];
    const energy = { before: [0, 0], after: [0, 0] };

    for (const slot of new Set(slots)) {
      const { scale } = state.scaleSlots[slot];
      const gains = (slotGains[slot] = this.withBands(stereoGains, state.bands, scale));
      const played = this.kept(['frames', slot, timeline], () =>
        sumFrames(
          frames.filter((_, frame) => slots[frame] === slot),
          this.kWeights.length,
        ),
      );
      this.noteMasks(scale).forEach((mask, i) => {
        energy.before[i] += weigh(played, { mid: mask, side: mask });
        energy.after[i] += weigh(played, times(gains, mask));
      });
    }

    const blocksOf = ({ weighted, stepSec }: Steps) => gatingBlocks(weighted, stepSec);
    const without = this.kept(['loudness', stereoGains.key], () =>
      blocksOf(stepPowers(this.spectrogram, this.kWeights, () => stereoGains)),
    );
    const gainsOf = (frame: number) => slotGains[slots[frame]];
    const steps = stepPowers(this.spectrogram, this.kWeights, gainsOf);
    // The absolute gate is judged without the bands, since auto gain restores that level.
    const withBands = blocksOf(steps).map((power, block) =>
      without[block] > ABSOLUTE_GATE ? power : 0,
    );
    const ratio = gatedPower(without) / gatedPower(withBands, 0);
    const matchDb = clampTo(10 * Math.log10(ratio) || 0, AUTO_GAIN_RANGE_DB);
    const sound = { gainsOf, steps, gainDb: matchDb };
    const makeUpDb = this.limiter.makeUpDb(sound, state.master, isQuick);
    const [before, after] = [energy.before, state.bypass ? energy.before : energy.after].map(
      ([inKey, pitched]) => roundTo(inKey / pitched, 3),
    );
    return {
      autoGainDb: roundTo(matchDb + makeUpDb, 2),
      makeUpDb: roundTo(makeUpDb, 2),
      inKey: Number.isNaN(before + after) ? null : { before, after },
    };
  }

  /** Reuses what the previous measurement computed from the same inputs. */
  private kept<Value>(inputs: unknown, compute: () => Value): Value {
    const key = JSON.stringify(inputs);
    const value = this.cache.get(key) ?? this.previousCache.get(key) ?? compute();
    this.cache.set(key, value);
    return value as Value;
  }

  /** Width and bass mono, which act with the bands and without them. */
  private stereoGains(state: PluginState): Gains & { key: string } {
    const { widthPct, bassMono, bassMonoHz } = state.master;
    const key = `${widthPct} ${bassMono} ${bassMonoHz}`;
    return this.kept(['stereo', key], () => {
      const master = { ...state.master, inputGainDb: 0, outputGainDb: 0, autoGain: false };
      const bare = { ...state, master, bands: [], bypass: false };
      const [mid, side] = CHANNELS.map((channel) =>
        responseDb(bare, this.grid.sampleRate, this.grid.freqsHz, channel).map(toPower),
      );
      return { mid, side, key };
    });
  }

  private withBands(stereoGains: Gains, bands: Band[], scale: Scale): Gains {
    const gains = { mid: stereoGains.mid.slice(), side: stereoGains.side.slice() };
    for (const band of bands.filter(({ enabled }) => enabled)) {
      const factors = this.kept([band, isHarmonic(band.type) && scale], () =>
        bandCurveDb(band, scale, this.grid).map(toPower),
      );
      for (const channel of CHANNELS) {
        if (band.channel !== 'stereo' && band.channel !== channel) continue;
        const total = gains[channel];
        for (let point = 0; point < total.length; point++) total[point] *= factors[point];
      }
    }
    return gains;
  }

  /** How much of each point is near a note of the scale, and how much is near any note. */
  private noteMasks({ notes, tuningA4Hz }: Scale): Float64Array[] {
    return this.kept(['masks', notes, tuningA4Hz], () => {
      const { freqsHz, widthsHz } = this.spectrogram;
      const pitches = freqsHz.map((freqHz) => hzToMidi(freqHz, tuningA4Hz));
      const pitched = freqsHz.map((freqHz, point) => {
        if (freqHz < PITCHED.minHz || freqHz > PITCHED.maxHz) return 0;
        const offCents = 100 * Math.abs(pitches[point] - Math.round(pitches[point]));
        const widthCents = 1200 * Math.log2(1 + widthsHz[point] / freqHz);
        return clampTo((PITCHED.cents - offCents) / widthCents + 0.5, { min: 0, max: 1 });
      });
      const inKey = pitched.map((part, i) =>
        notes[pitchClassOf(Math.round(pitches[i]))] ? part : 0,
      );
      return [inKey, pitched];
    });
  }
}

const meters = new WeakMap<Spectrogram, EqEffectMeter>();

/** See `EqEffect`. It is the same whether `master.autoGain` is on or off. */
export function autoGainDb(
  state: PluginState,
  { spectrogram }: SongAnalysis,
  timeline?: readonly TimelineChange[],
): number {
  const meter = meters.get(spectrogram) ?? new EqEffectMeter(spectrogram);
  meters.set(spectrogram, meter);
  return meter.measure(state, timeline).autoGainDb;
}
