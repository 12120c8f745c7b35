import { integratedLufs, masterGainDb } from '../../dsp';
import { roundTo } from '../../math';
import type { Harmony, PluginState, TimelineChange } from '../../state';
import type { SongAnalysis } from '../song/analyser';
import type { Spectrogram } from '../song/spectrogram';
import { loudnessOf, stepSecOf } from '../song/step-powers';
import { Estimator, type Estimate } from './estimate';
import { matchingGainDb, measure, type Measurement } from './measure';
import { playbackLimiter, runOn, type Limit, type Work } from './passage-player';

/** Enough for both sides of A/B, and a few steps of Undo. */
const REMEMBERED_MEASUREMENTS = 8;

/** What a state does to a song, with no band soloed. */
export interface EqEffect extends Pick<Estimate, 'inKey' | 'inChord'> {
  /** The gain that makes the song as loud with the bands and the limiters as without them. */
  autoGainDb: number;
  /** The output's integrated loudness. Null for silence, and on live input. */
  outputLufs: number | null;
}

/** How far a measurement was from the estimate of the same state. */
interface Correction {
  stateId: string;
  causes: string[];
  gainDb: number;
  outputLu: number;
}

const idOf = ({ bands, master, scaleSlots }: PluginState): string =>
  JSON.stringify([bands.map((band) => ({ ...band, solo: false })), master, scaleSlots]);

/** The parts of a state that a correction may be due to. */
const causesOf = ({ bands, master }: PluginState): string[] => [
  ...bands.flatMap(({ enabled, id, type, dynamics }) =>
    enabled ? `${id} ${type} ${dynamics?.enabled === true}` : [],
  ),
  ...(['inLimiter', 'outLimiter'] as const).filter((name) => master[name].enabled),
];

/** Works out the effect of one state after another on a song. */
export class EqEffectMeter {
  private readonly estimator: Estimator;
  private readonly inputLufs: number | null;
  /** Newest first. */
  private corrections: Correction[] = [];

  constructor(private readonly spectrogram: Spectrogram) {
    this.estimator = new Estimator(spectrogram);
    this.inputLufs = loudnessOf(spectrogram);
  }

  /**
   * The estimate plus a correction, quick enough for each step of a drag. A state that was never
   * measured borrows the newest correction whose bands and limiters it still has, so that auto gain
   * doesn't jump when a drag starts.
   */
  estimate(state: PluginState, harmony: Harmony): EqEffect {
    const [stateId, causes] = [idOf(state), causesOf(state)];
    const correction =
      this.corrections.find((known) => known.stateId === stateId) ??
      this.corrections.find((known) => known.causes.every((cause) => causes.includes(cause)));
    const estimate = this.estimator.estimate(state, harmony);
    const { gainDb, lufs } = this.levelsOf(state, estimate);
    const outputLufs = lufs === null ? null : roundTo(lufs + (correction?.outputLu ?? 0), 2);
    return {
      autoGainDb: roundTo(gainDb + (correction?.gainDb ?? 0), 2),
      outputLufs: state.bypass ? this.inputLufs : outputLufs,
      inKey: estimate.inKey,
      inChord: estimate.inChord,
    };
  }

  /** Runs the engine on as much of the song as it takes. `onRough` gets the results on the way. */
  *measure(
    state: PluginState,
    harmony: Harmony,
    onRough?: (effect: EqEffect) => void,
  ): Work<EqEffect> {
    const { spectrogram } = this;
    const estimate = this.estimator.estimate(state, harmony);
    const { gainDb, lufs } = this.levelsOf(state, estimate);
    const corrected = ({ autoGainDb, outputLufs }: Measurement) => {
      const stateId = idOf(state);
      const outputLu = lufs === null || outputLufs === null ? 0 : outputLufs - lufs;
      this.corrections = [
        { stateId, causes: causesOf(state), gainDb: autoGainDb - gainDb, outputLu },
        ...this.corrections.filter((known) => known.stateId !== stateId),
      ].slice(0, REMEMBERED_MEASUREMENTS);
      return this.estimate(state, harmony);
    };
    // A state that was measured before must not go back to a rough result.
    const isNew = this.corrections.every((known) => known.stateId !== idOf(state));
    const report = (rough: Measurement) => isNew && onRough?.(corrected(rough));
    const limit = playbackLimiter(spectrogram.sampleRate);
    return corrected(yield* measure(spectrogram, estimate, state, harmony, limit, report));
  }

  /** The auto gain for an output limiter other than the engine's, such as an export's. */
  *measureGainDb(state: PluginState, harmony: Harmony, limit: Limit): Work<number> {
    const estimate = this.estimator.estimate(state, harmony);
    const { autoGainDb } = yield* measure(this.spectrogram, estimate, state, harmony, limit);
    return roundTo(autoGainDb, 2);
  }

  private levelsOf({ master }: PluginState, estimate: Estimate) {
    const stepSec = stepSecOf(this.spectrogram);
    const lufsAt = (gainDb: number) => integratedLufs(estimate.wet, stepSec, gainDb);
    const gainDb = matchingGainDb(integratedLufs(estimate.dry, stepSec), estimate, lufsAt);
    return { gainDb, lufs: lufsAt(masterGainDb(master) + (master.autoGain ? gainDb : 0)) };
  }
}

/** Measures a state on a song in memory. With a timeline alone, the chords are the analysis's. */
export function measureEffect(
  state: PluginState,
  { spectrogram, sound, chords }: SongAnalysis,
  harmony: Harmony | TimelineChange[] = [],
  sidechain?: Float32Array[],
): EqEffect {
  const heard = Array.isArray(harmony) ? { timeline: harmony, chords } : harmony;
  const meter = new EqEffectMeter(spectrogram);
  return sound
    ? runOn(meter.measure(state, heard), sound, sidechain)
    : meter.estimate(state, heard);
}

/** See `EqEffect`. It is the same whether `master.autoGain` is on or off. */
export const autoGainDb = (...input: Parameters<typeof measureEffect>): number =>
  measureEffect(...input).autoGainDb;
