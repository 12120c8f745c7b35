import { binPowers } from '../analysis/song/average-spectrum';
import { eachNoteThresholdDb } from '../analysis/song';
import { dot, sum } from '../analysis/key/vectors';
import { SPECTRUM_FLOOR_DB, spectrumBinHz } from '../analysis/spectrum/grid';
import { clampTo, roundTo } from '../math';
import { defaultBand, defaultDynamics, LIMITS, type Band, type PluginState } from '../state';

export const STARTS = ['key', 'chords', 'even'] as const;

/** A first band: one that brings out the key, follows the chords, or evens out the notes. */
export type Start = (typeof STARTS)[number];

const NOTE_RANGE_HZ = { min: 40, max: 4200 };
/** The band has half its gain this many standard deviations from its centre, within these octaves. */
const REACH = { deviations: 1.8, min: 1.5, max: 3.2 };
const FULL_MIX = { freqHz: 500, q: 0.15 };
/** For a song that has not been analysed yet. */
const USUAL_THRESHOLD_DB = -32;
/** A plucked note must stay over the threshold while it decays by this much. */
const DECAY_DB = 4;
/**
 * A short low note is over before its level is known, so its cut must last until it returns. A
 * longer release would lengthen the pre-roll of auto gain and of exports.
 */
const RELEASE_MS = 1000;

/** The bell that covers where a sound's notes lie: low for a bass, and wide for a full mix. */
function noteRegion(spectrum: number[]): typeof FULL_MIX {
  const octaves = spectrum.map((_, bin) => Math.log2(spectrumBinHz(bin)));
  // The slope counts the middle for more than the bass, as the ear does.
  const weights = binPowers(spectrum).map((power, bin) => {
    const freqHz = spectrumBinHz(bin);
    return clampTo(freqHz, NOTE_RANGE_HZ) === freqHz ? power * Math.sqrt(freqHz) : 0;
  });
  const centre = dot(weights, octaves) / sum(weights);
  const variance =
    dot(
      weights,
      octaves.map((octave) => (octave - centre) ** 2),
    ) / sum(weights);
  const reach = clampTo(REACH.deviations * Math.sqrt(variance), REACH);
  return { freqHz: Math.round(2 ** centre), q: roundTo(1 / (2 ** reach - 2 ** -reach), 2) };
}

/** `spectrum` is the song's mean spectrum, once that is known. */
export function startBand(start: Start, state: PluginState, spectrum?: number[]): Band {
  const heard = spectrum?.some((db) => db > SPECTRUM_FLOOR_DB) ? spectrum : undefined;
  const band: Band = {
    ...defaultBand(0),
    ...(heard ? noteRegion(heard) : FULL_MIX),
    type: 'harmonicBell',
    keepAttacks: true,
    keepTone: true,
  };
  if (start !== 'even') return { ...band, follows: start, inKeyGainDb: 6, outKeyGainDb: -3 };
  const thresholdDb = heard
    ? eachNoteThresholdDb(state, band, heard) - DECAY_DB
    : USUAL_THRESHOLD_DB;
  return {
    ...band,
    // The threshold picks the notes, so the band covers all. Wide peaks act sooner on low ones.
    q: LIMITS.q.min,
    harmonicWidthCents: LIMITS.harmonicWidthCents.max,
    dynamics: {
      ...defaultDynamics(),
      eachNote: true,
      thresholdDb,
      ratio: 4,
      releaseMs: RELEASE_MS,
    },
  };
}
