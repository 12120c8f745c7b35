// Keep tone: a smooth gain that takes back what a harmonic band adds to each octave of typical music.
import { CONCERT_A4_HZ, midiToHz, pitchClassOf } from '../../music';
import { followsChords, isHarmonic, isResonator, type Band, type Scale } from '../../state';
import { DB_PER_NEPER, NEPERS_PER_DB, SECTION_SIZE } from '../sections';
import { writeWeights } from './envelope';
import { writeNoteGains } from './note-gains';

/** Ten octaves of twelve notes, centred on 31 Hz, 63 Hz and so on up to 16 kHz. */
export const TONE_OCTAVES = 10;
const FIRST_MIDI = 18;
const NOTES_HZ = Float64Array.from({ length: 12 * TONE_OCTAVES }, (_, note) =>
  midiToHz(FIRST_MIDI + note, CONCERT_A4_HZ),
);

/** The floor has a level for each octave, and a second-order shelf from each level to the next. */
export const TONE_SECTIONS = TONE_OCTAVES - 1;
const CORNERS_HZ = Float64Array.from({ length: TONE_SECTIONS }, (_, shelf) =>
  midiToHz(FIRST_MIDI + 12 * shelf + 11.5, CONCERT_A4_HZ),
);
/** A shelf needs room under Nyquist. One that has none is left flat. */
const HIGHEST_SHARE_OF_RATE = 0.45;

// The model of typical music, fitted to eight pop and rock recordings.
/** The share of each octave's energy that lies about the notes. The rest is spread evenly. */
const PITCHED_SHARES = [0.15, 0.23, 0.46, 0.58, 0.5, 0.34, 0.19, 0.03, 0, 0];
/** How closely that energy keeps to its notes: the ρ of a Cauchy distribution, wrapped on a semitone. */
const CONCENTRATION = 0.63;
/** In each octave, a chord's note has this many times the energy of another note of the key. */
const CHORD_WEIGHTS = [8, 40, 14, 6, 4.5, 4.5, 4.5, 4.5, 4.5, 4.5];
/** The model takes each peak alone, but a cut beside a boost takes a little of its flank. */
const OVERLAP_FACTOR = 0.98;
/** The share of the pitched energy that keeps to a scale of so many notes. */
const scaleShare = (noteCount: number): number => 1 - (1 - noteCount / 12) ** 3;

/** The floor's gain at a frequency. */
export function toneDbAt(levelsDb: Float64Array, freqHz: number): number {
  let db = levelsDb[0];
  for (let shelf = 0; shelf < TONE_SECTIONS; shelf++) {
    const squared = (CORNERS_HZ[shelf] * CORNERS_HZ[shelf]) / (freqHz * freqHz);
    db += (levelsDb[shelf + 1] - levelsDb[shelf]) / (1 + squared * squared);
  }
  return db;
}

/** For each level, the mean gain in each octave when that level alone is 1 dB. */
const SPREAD = Array.from({ length: TONE_OCTAVES }, (_, level) => {
  const unit = new Float64Array(TONE_OCTAVES).fill(1, level, level + 1);
  return unit.map((_, octave) =>
    NOTES_HZ.subarray(12 * octave, 12 * octave + 12).reduce(
      (mean, freqHz) => mean + toneDbAt(unit, freqHz) / 12,
      0,
    ),
  );
});
/** More steps would fit a narrow band more closely, but make its floor swing. */
const FIT_STEPS = 4;

const freqsHz = new Float64Array(NOTES_HZ.length);
const gainsDb = new Float64Array(NOTES_HZ.length);
const weights = new Float64Array(NOTES_HZ.length);
const pitchShares = new Float64Array(12);
const addedDb = new Float64Array(TONE_OCTAVES);
const errorsDb = new Float64Array(TONE_OCTAVES);

/** How one octave's pitched energy divides among the pitch classes. */
function writePitchShares(band: Band, { notes, chord }: Scale, octave: number): void {
  let total = 0;
  let noteCount = 0;
  for (let pitchClass = 0; pitchClass < 12; pitchClass++) {
    const isInChord = followsChords(band) && chord?.includes(pitchClass);
    pitchShares[pitchClass] = isInChord ? CHORD_WEIGHTS[octave] : Number(notes[pitchClass]);
    total += pitchShares[pitchClass];
    if (pitchShares[pitchClass] > 0) noteCount++;
  }
  const share = scaleShare(noteCount);
  for (let pitchClass = 0; pitchClass < 12; pitchClass++) {
    pitchShares[pitchClass] = (share * pitchShares[pitchClass]) / total + (1 - share) / 12;
  }
}

/**
 * What the band adds to each octave of the model. At d semitones from a note, a row of peaks of
 * gain G has a power of about (t + hG) / (t + h/G), with t = sin²(πd) and h = sinh²(π × half width).
 * Its mean under a wrapped Cauchy distribution has a closed form.
 */
function writeAdded(band: Band, scale: Scale): void {
  for (let note = 0; note < freqsHz.length; note++) {
    freqsHz[note] = (NOTES_HZ[note] * scale.tuningA4Hz) / CONCERT_A4_HZ;
  }
  writeNoteGains(gainsDb, band, scale, freqsHz, FIRST_MIDI, 0);
  if (isResonator(band)) writeWeights(weights, band, freqsHz);
  else weights.fill(0);
  const h = Math.sinh((Math.PI * band.harmonicWidthCents) / 200) ** 2;
  for (let octave = 0; octave < TONE_OCTAVES; octave++) {
    writePitchShares(band, scale, octave);
    let power = 0;
    for (let note = 12 * octave; note < 12 * octave + 12; note++) {
      const base = Math.exp(weights[note] * band.outKeyGainDb * NEPERS_PER_DB);
      const gain = Math.exp(gainsDb[note] * NEPERS_PER_DB) / base;
      const pole = h / gain;
      const root = Math.sqrt(pole * (1 + pole));
      const overlap = CONCENTRATION * (1 + 2 * (pole - root));
      const even = (1 - PITCHED_SHARES[octave]) / 12;
      const pitched = PITCHED_SHARES[octave] * pitchShares[pitchClassOf(FIRST_MIDI + note)];
      const reached = even + (pitched * (1 + overlap)) / (1 - overlap);
      power += base * base * (even + pitched + (reached * (h * gain - pole)) / root);
    }
    addedDb[octave] = OVERLAP_FACTOR * DB_PER_NEPER * Math.log(power);
  }
}

/** Fits the floor's levels by Jacobi's method. They are all 0 for a band without Keep tone. */
export function writeToneLevels(levelsDb: Float64Array, band: Band, scale: Scale): void {
  levelsDb.fill(0);
  if (!band.keepTone || !isHarmonic(band.type) || !scale.notes.includes(true)) return;
  writeAdded(band, scale);
  for (let step = 0; step < FIT_STEPS; step++) {
    errorsDb.set(addedDb);
    for (let level = 0; level < TONE_OCTAVES; level++) {
      for (let i = 0; i < TONE_OCTAVES; i++) errorsDb[i] += SPREAD[level][i] * levelsDb[level];
    }
    for (let i = 0; i < TONE_OCTAVES; i++) levelsDb[i] -= errorsDb[i];
  }
}

/** Writes the floor as bilinear Butterworth shelves, from section number `section` on. */
export function writeToneSections(
  coefs: Float64Array,
  section: number,
  levelsDb: Float64Array,
  sampleRate: number,
): void {
  for (let shelf = 0; shelf < TONE_SECTIONS; shelf++) {
    const share = CORNERS_HZ[shelf] / sampleRate;
    const fits = share < HIGHEST_SHARE_OF_RATE;
    const corner = fits ? Math.tan(Math.PI * share) : 1;
    const stepDb = fits ? levelsDb[shelf + 1] - levelsDb[shelf] : 0;
    const ratio = Math.exp((stepDb * NEPERS_PER_DB) / 4);
    const zero = corner / ratio;
    const pole = corner * ratio;
    const normalizer = 1 / (1 + Math.SQRT2 * pole + pole * pole);
    const gain = normalizer * Math.exp((stepDb + (shelf === 0 ? levelsDb[0] : 0)) * NEPERS_PER_DB);
    const at = (section + shelf) * SECTION_SIZE;
    coefs[at] = gain * (1 + Math.SQRT2 * zero + zero * zero);
    coefs[at + 1] = gain * 2 * (zero * zero - 1);
    coefs[at + 2] = gain * (1 - Math.SQRT2 * zero + zero * zero);
    coefs[at + 3] = normalizer * 2 * (pole * pole - 1);
    coefs[at + 4] = normalizer * (1 - Math.SQRT2 * pole + pole * pole);
  }
}
