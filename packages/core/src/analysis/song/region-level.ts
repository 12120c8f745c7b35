import { responseDb } from '../../dsp/response/response';
import { powerToDb } from '../../dsp/sections';
import { defaultState, type Band, type PluginState } from '../../state';
import { spectrumBinHz } from '../spectrum/grid';
import { binPowers } from './average-spectrum';

/** How far the peaks of mixed music stand over a sine of the same mean power: more in the treble. */
const crestDb = (freqHz: number): number => 7.5 + Math.max(0, Math.log2(freqHz / 100));
/** The spectrum sums mid and side, and a mix's side is about this far under that. */
const SIDE_DB = -13;
const SAMPLE_RATE = 48000;

/**
 * Roughly the peak level that a band's dynamics would detect in a song's loud moments, from the
 * song's average spectrum. It serves while nothing plays, and so nothing can be measured.
 */
export function estimateBandLevelDb(state: PluginState, band: Band, spectrum: number[]): number {
  const freqsHz = spectrum.map((_, bin) => spectrumBinHz(bin));
  const master = { ...defaultState().master, inputGainDb: state.master.inputGainDb };
  const channel = band.channel === 'side' ? 'side' : 'mid';
  const earlier = state.bands.filter(({ index }) => index < band.index);
  const beforeDb = responseDb(
    { ...state, master, bypass: false, bands: earlier.map((each) => ({ ...each, solo: false })) },
    SAMPLE_RATE,
    freqsHz,
    channel,
  );
  const soloed = { ...defaultState(), bands: [{ ...band, enabled: true, solo: true }] };
  const regionDb = responseDb(soloed, SAMPLE_RATE, freqsHz, channel);
  const power = binPowers(spectrum).reduce(
    (sum, binPower, bin) =>
      sum + binPower * 10 ** ((beforeDb[bin] + regionDb[bin] + crestDb(freqsHz[bin])) / 10),
    0,
  );
  return powerToDb(power) + (channel === 'side' ? SIDE_DB : 0);
}
