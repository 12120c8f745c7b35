// How far a curve leaves a song from a reference's balance. Balance is the power in each octave, so
// which notes are played hardly matters.
import { sum } from '../key/vectors';
import { binPowers } from '../song/average-spectrum';
import { SPECTRUM_FLOOR_DB, spectrumBinHz } from '../spectrum/grid';

export const MAX_BOOST_DB = 12;

const POINTS_PER_OCTAVE = 6;
/** The lower edge of the standard octave of 31.5 Hz. The last octave is that of 16 kHz. */
const LOWEST_HZ = 1000 / 2 ** 5.5;
const OCTAVE_COUNT = 10;

/** The middle of each sixth of an octave, up to 20 kHz. Curves are given at these points. */
export const BALANCE_FREQS_HZ = Array.from(
  { length: OCTAVE_COUNT * POINTS_PER_OCTAVE - 1 },
  (_, point) => LOWEST_HZ * 2 ** ((point + 0.5) / POINTS_PER_OCTAVE),
);

/** A point this far under the strongest holds nothing, once music's usual slope is allowed for. */
const EMPTY_POWER = 10 ** -4.8;
/** The weight of the outermost octaves, and of those that lie across two standard ones. */
const MINOR_WEIGHT = 0.3;
const OVERSHOOT_WEIGHT = 3;
const LEVEL_WEIGHT = 0.1;
/** In the bass an octave holds only a few notes, so a sharp bend there is likely one of them. */
const bendWeight = (freqHz: number) => 0.04 + 0.16 / (1 + (freqHz / 300) ** 2);

/** How far each point lies from the line between those half an octave to each side, weighted. */
const bendsDb = (curveDb: number[], reach = POINTS_PER_OCTAVE / 2) =>
  curveDb
    .slice(reach, -reach)
    .map(
      (db, i) =>
        bendWeight(BALANCE_FREQS_HZ[i + reach]) * (db - (curveDb[i] + curveDb[i + 2 * reach]) / 2),
    );

/** The power at each point, and 0 where the sound has nothing, as above a codec's cut-off. */
function pointPowers(spectrum: number[]): number[] {
  const powers = BALANCE_FREQS_HZ.map(() => 0);
  binPowers(spectrum).forEach((power, bin) => {
    const point = Math.floor(POINTS_PER_OCTAVE * Math.log2(spectrumBinHz(bin) / LOWEST_HZ));
    if (point in powers && spectrum[bin] > SPECTRUM_FLOOR_DB) powers[point] += power;
  });
  const levelled = powers.map((power, point) => power * Math.sqrt(BALANCE_FREQS_HZ[point]));
  const least = EMPTY_POWER * Math.max(...levelled);
  const sounds = (from: number, to: number) =>
    levelled.slice(Math.max(0, from), to + 1).some((power) => power > least);
  // The gap between two notes has sound on both sides, and doesn't count as empty.
  return powers.map((power, point) =>
    sounds(point - POINTS_PER_OCTAVE, point) && sounds(point, point + POINTS_PER_OCTAVE)
      ? Math.max(power, least / Math.sqrt(BALANCE_FREQS_HZ[point]))
      : 0,
  );
}

/** A point beside an empty one is not filled, since a cut-off may lie anywhere in it. */
const isFilled = (powers: number[], point: number) =>
  [-1, 0, 1].every((step) => powers[point + step] !== 0);

/**
 * Returns a function from a curve to its weighted errors in dB: each octave's distance from the
 * reference at equal level, each point's boost beyond what is allowed there, its bend, and the change
 * in the song's level.
 */
export function balanceErrors(songSpectrum: number[], referenceSpectrum: number[]) {
  const [song, reference] = [songSpectrum, referenceSpectrum].map(pointPowers);
  const shared = [...song.keys()].filter(
    (point) => isFilled(song, point) && isFilled(reference, point),
  );
  const octaves: { points: number[]; weight: number; wanted: number }[] = [];
  const last = (OCTAVE_COUNT - 1) * POINTS_PER_OCTAVE;
  for (let from = 0; from <= last; from += POINTS_PER_OCTAVE / 3) {
    const points = shared.filter((point) => point >= from && point < from + POINTS_PER_OCTAVE);
    const weight = from % POINTS_PER_OCTAVE === 0 && from > 0 && from < last ? 1 : MINOR_WEIGHT;
    const wanted = sum(points.map((point) => reference[point]));
    if (points.length > 0) octaves.push({ points, weight, wanted });
  }
  const ceilingsDb = song.map((_, point) => (isFilled(song, point) ? MAX_BOOST_DB : 0));
  const songPower = sum(song);
  const totalWeight = sum(octaves.map(({ weight }) => weight ** 2));

  return (curveDb: number[]): number[] => {
    const powers = song.map((power, point) => power * 10 ** (curveDb[point] / 10));
    let levelDb = 0;
    const gapsDb = octaves.map(({ points, weight, wanted }) => {
      let power = 0;
      for (const point of points) power += powers[point];
      const gapDb = 10 * Math.log10(power / wanted);
      levelDb += (gapDb * weight ** 2) / totalWeight;
      return gapDb;
    });
    const overshootsDb = curveDb.map(
      (db, point) => OVERSHOOT_WEIGHT * Math.max(0, db - ceilingsDb[point]),
    );
    const changeDb = songPower && 10 * Math.log10(sum(powers) / songPower);
    return gapsDb
      .map((gapDb, i) => octaves[i].weight * (gapDb - levelDb))
      .concat(overshootsDb, bendsDb(curveDb), LEVEL_WEIGHT * changeDb);
  };
}
