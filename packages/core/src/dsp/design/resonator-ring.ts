import { clamp, clampTo, roundTo, type Range } from '../../math';
import { LIMITS, type Band } from '../../state';
import { NOTE_COUNT, SEMITONE } from './note-table';
import { Peaks } from './peaks';

type Resonance = Pick<Band, 'inKeyGainDb' | 'outKeyGainDb' | 'harmonicWidthCents'>;

/** A fall of 60 dB, as a number of time constants. */
export const RING_TIME_CONSTANTS = Math.log(1000);

/** Wider peaks have skirts that the notes beside them must fight. */
const WIDEST_CENTS = 60;
/** The half widths of a pole, in semitones, between which a resonance is heard as a ring. */
const POLE_WIDTHS: Range = { min: 0.0025, max: 0.1 };
/** What a triad loses where the band's envelope falls away. */
const MAKE_UP_DB = 1;
export const RING_SEC_RANGE: Range = { min: 0.1, max: 10 };

const peaks = new Peaks();
const gainsDb = new Float64Array(NOTE_COUNT);

/** The half width, in semitones, of the pole of an in-key note where w(f) is 1. */
function poleWidth({ inKeyGainDb, outKeyGainDb, harmonicWidthCents }: Resonance): number {
  gainsDb[0] = inKeyGainDb - outKeyGainDb;
  peaks.widthCents = harmonicWidthCents;
  peaks.shape(gainsDb);
  return Math.sqrt(peaks.poles[0]);
}

/** A pole's half width in semitones, times its ring time in seconds. */
const widthTimesRing = (freqHz: number): number =>
  RING_TIME_CONSTANTS / (2 * Math.PI * SEMITONE * freqHz);

/** How long a note at the resonator's own frequency takes to fall by 60 dB. */
export const resonatorRingSec = (band: Band): number =>
  widthTimesRing(band.freqHz) / poleWidth(band);

/** The ring times that `tuneResonator` can give a resonator at this frequency. */
export const resonatorRingRange = (freqHz: number): Range => ({
  min: clampTo(widthTimesRing(freqHz) / POLE_WIDTHS.max, RING_SEC_RANGE),
  max: clampTo(widthTimesRing(freqHz) / POLE_WIDTHS.min, RING_SEC_RANGE),
});

/** The lowest value in the range that passes a test which all higher values pass too. */
function bisect({ min, max }: Range, passes: (value: number) => boolean): number {
  let [low, high] = [min, max];
  for (let step = 0; step < 56; step++) {
    const middle = (low + high) / 2;
    if (passes(middle)) high = middle;
    else low = middle;
  }
  return high;
}

/**
 * The gains and width with which a resonator at `freqHz` rings for `ringSec`, over the deepest floor
 * that allows it, and at the level where a triad keeps the loudness of noise.
 */
export function tuneResonator(freqHz: number, ringSec: number): Resonance {
  const width = widthTimesRing(freqHz) / clampTo(ringSec, resonatorRingRange(freqHz));
  // A peak passes as much noise as π half widths at its top do, and a triad has 3 in 12 semitones.
  const levelDb = MAKE_UP_DB - 10 * Math.log10((3 * Math.PI * width) / 12);
  const inKeyGainDb = roundTo(clamp(levelDb, 0, LIMITS.inKeyGainDb.max), 1);
  const isWideEnough = (outKeyGainDb: number, harmonicWidthCents: number) =>
    poleWidth({ inKeyGainDb, outKeyGainDb, harmonicWidthCents }) >= width;
  const outKeyGainDb = roundTo(
    bisect({ min: LIMITS.outKeyGainDb.min, max: 0 }, (db) => isWideEnough(db, WIDEST_CENTS)),
    1,
  );
  // Not rounded, so that a typed ring time reads back exactly.
  const cents = bisect(LIMITS.harmonicWidthCents, (each) => isWideEnough(outKeyGainDb, each));
  return { inKeyGainDb, outKeyGainDb, harmonicWidthCents: cents };
}
