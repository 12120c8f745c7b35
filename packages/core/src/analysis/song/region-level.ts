import { writeWeights } from '../../dsp/design/envelope';
import { responseDb } from '../../dsp/response/response';
import { powerToDb } from '../../dsp/sections';
import { clampTo } from '../../math';
import { hzToMidi } from '../../music';
import { activeScale, defaultState, LIMITS, type Band, type PluginState } from '../../state';
import { SPECTRUM_BINS, spectrumBinHz } from '../spectrum/grid';
import { binPowers } from './average-spectrum';

/** How far the peaks of mixed music stand over a sine of the same mean power: more in the treble. */
const crestDb = (freqHz: number): number => 7.5 + Math.max(0, Math.log2(freqHz / 100));
/** How far the loudest note of a loud moment stands over the strongest note's mean level. */
const NOTE_CREST_DB = 8.5;
/** The spectrum sums mid and side, and a mix's side is about this far under that. */
const SIDE_DB = -13;
const SAMPLE_RATE = 48000;

/**
 * How far under its level a new threshold starts. At the default ratio of 2:1, a region's loud
 * moments are then turned down by 3 dB. Each note goes lower, to reach more than the loudest note.
 */
const THRESHOLD_UNDER_DB = { region: 6, note: 9 };

/** A threshold at which dynamics act at once, from the level of a band's loud moments. */
export function thresholdUnder(levelDb: number, eachNote: boolean): number {
  const underDb = THRESHOLD_UNDER_DB[eachNote ? 'note' : 'region'];
  return clampTo(Math.round(levelDb - underDb), LIMITS.thresholdDb);
}

const freqsHz = Float64Array.from({ length: SPECTRUM_BINS }, (_, bin) => spectrumBinHz(bin));

/** The power in each bin of a song's average spectrum, as it reaches a band. */
function inputPowers(state: PluginState, band: Band, spectrum: number[]): number[] {
  const master = { ...defaultState().master, inputGainDb: state.master.inputGainDb };
  const channel = band.channel === 'side' ? 'side' : 'mid';
  const earlier = state.bands.filter(({ index }) => index < band.index);
  const beforeDb = responseDb(
    { ...state, master, bypass: false, bands: earlier.map((each) => ({ ...each, solo: false })) },
    SAMPLE_RATE,
    freqsHz,
    channel,
  );
  const channelDb = channel === 'side' ? SIDE_DB : 0;
  return binPowers(spectrum).map((power, bin) => power * 10 ** ((beforeDb[bin] + channelDb) / 10));
}

/**
 * Roughly the peak level that a band's dynamics would detect in a song's loud moments, from the
 * song's average spectrum. It serves while nothing plays, and so nothing can be measured.
 */
export function estimateBandLevelDb(state: PluginState, band: Band, spectrum: number[]): number {
  const soloed: Band = { ...band, channel: 'stereo', enabled: true, solo: true };
  const regionDb = responseDb({ ...defaultState(), bands: [soloed] }, SAMPLE_RATE, freqsHz, 'mid');
  return powerToDb(
    inputPowers(state, band, spectrum).reduce(
      (sum, power, bin) => sum + power * 10 ** ((regionDb[bin] + crestDb(freqsHz[bin])) / 10),
      0,
    ),
  );
}

/** The same for a harmonic band's loudest note. */
export function estimateNoteLevelDb(state: PluginState, band: Band, spectrum: number[]): number {
  const { tuningA4Hz } = activeScale(state);
  const weights = new Float64Array(SPECTRUM_BINS);
  writeWeights(weights, band, freqsHz);
  const byNote = new Map<number, number>();
  inputPowers(state, band, spectrum).forEach((power, bin) => {
    const midi = Math.round(hzToMidi(freqsHz[bin], tuningA4Hz));
    byNote.set(midi, (byNote.get(midi) ?? 0) + power * weights[bin] ** 2);
  });
  return powerToDb(Math.max(0, ...byNote.values())) + NOTE_CREST_DB;
}

/** The threshold that Each note starts with, for a song with this average spectrum. */
export const eachNoteThresholdDb = (state: PluginState, band: Band, spectrum: number[]): number =>
  thresholdUnder(estimateNoteLevelDb(state, band, spectrum), true);
