// The quick way to what a state does to a song: the song's spectrogram times the bands' curves.
// Dynamics and limiters are at rest, and no band is soloed.
import { bandCurveDb, createCurveGrid, responseDb, type CurveGrid } from '../../dsp';
import { roundTo } from '../../math';
import { isHarmonic, type Band, type Harmony, type PluginState, type Scale } from '../../state';
import { sumFrames, type Spectrogram } from '../song/spectrogram';
import { MID_AND_SIDE, weightedSteps, type Gains } from '../song/step-powers';
import { framesByScale } from './frames-by-scale';
import { noteEnergies, pitchMap, ShareTally } from './note-share';

/** The part of the pitched energy that is on certain notes, from 0 to 1. */
export interface NoteShare {
  before: number;
  after: number;
}

export interface Estimate {
  /** The song's K-weighted power in each step, without the bands and with them. */
  dry: Float64Array;
  wet: Float64Array;
  /** Null if the song has no pitched energy. */
  inKey: NoteShare | null;
  /** While a chord sounds. Null unless a band follows the chords, and the song has some. */
  inChord: NoteShare | null;
}

const toPower = (db: number): number => Math.exp((db * Math.LN10) / 10);

const shareOf = (before: number, after: number): NoteShare | null =>
  Number.isNaN(before + after) ? null : { before: roundTo(before, 3), after: roundTo(after, 3) };

/** Estimates one state after another on a song. A drag recomputes only the band that moved. */
export class Estimator {
  private readonly grid: CurveGrid;
  private cache = new Map<string, unknown>();
  private previousCache = this.cache;

  constructor(private readonly spectrogram: Spectrogram) {
    this.grid = createCurveGrid(spectrogram.freqsHz, spectrogram.sampleRate);
  }

  estimate(state: PluginState, harmony: Harmony): Estimate {
    [this.previousCache, this.cache] = [this.cache, new Map()];
    const { spectrogram } = this;
    const { gains: stereoGains, dry } = this.withoutBands(state);
    const frameGains: Gains[] = [];
    const [before, after] = [new ShareTally(), new ShareTally()];

    for (const { scale, frames } of framesByScale(spectrogram, state, harmony)) {
      const gains = this.withBands(stereoGains, state.bands, scale);
      for (const frame of frames) frameGains[frame] = gains;
      const spectrum = this.cached(['frames', frames], () =>
        sumFrames(
          frames.map((frame) => spectrogram.frames[frame]),
          spectrogram.freqsHz.length,
        ),
      );
      const { tuningA4Hz } = scale;
      const pitches = this.cached(['pitches', tuningA4Hz], () => pitchMap(spectrogram, tuningA4Hz));
      before.add(noteEnergies(spectrum, pitches), scale);
      after.add(noteEnergies(spectrum, pitches, state.bypass ? undefined : gains), scale);
    }
    return {
      dry,
      wet: weightedSteps(spectrogram, (frame) => frameGains[frame]),
      inKey: shareOf(before.inKey, after.inKey),
      inChord: shareOf(before.inChord, after.inChord),
    };
  }

  /** Reuses what the previous estimate computed from the same inputs. */
  private cached<Value>(inputs: unknown, compute: () => Value): Value {
    const key = JSON.stringify(inputs);
    const value = this.cache.get(key) ?? this.previousCache.get(key) ?? compute();
    this.cache.set(key, value);
    return value as Value;
  }

  /** Width and bass mono act with the bands and without them. */
  private withoutBands(state: PluginState): { gains: Gains; dry: Float64Array } {
    const { widthPct, bassMono, bassMonoHz } = state.master;
    return this.cached(['stereo', widthPct, bassMono, bassMonoHz], () => {
      const master = { ...state.master, inputGainDb: 0, outputGainDb: 0 };
      const bare = { ...state, master, bands: [], bypass: false };
      const [mid, side] = MID_AND_SIDE.map((channel) =>
        responseDb(bare, this.grid.sampleRate, this.grid.freqsHz, channel).map(toPower),
      );
      const gains = { mid, side };
      return { gains, dry: weightedSteps(this.spectrogram, () => gains) };
    });
  }

  private withBands(stereoGains: Gains, bands: Band[], scale: Scale): Gains {
    const gains = { mid: stereoGains.mid.slice(), side: stereoGains.side.slice() };
    for (const band of bands.filter(({ enabled }) => enabled)) {
      const followed = band.follows === 'chords' ? scale : { ...scale, chord: undefined };
      const factors = this.cached([band, isHarmonic(band.type) && followed], () =>
        bandCurveDb(band, followed, this.grid).map(toPower),
      );
      for (const channel of MID_AND_SIDE) {
        if (band.channel !== 'stereo' && band.channel !== channel) continue;
        const total = gains[channel];
        for (let point = 0; point < total.length; point++) total[point] *= factors[point];
      }
    }
    return gains;
  }
}
