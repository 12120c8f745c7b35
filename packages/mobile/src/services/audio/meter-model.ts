// What the meters show: the engine's readings, with a meter's fall and hold. It has no clock.
import type { Levels, MeterReading } from '@musical-eq/core';

export type MeterStage = 'input' | 'output';

export const METER_FLOOR_DB = -60;
/** The gain reduction that fills a limiter's bar. */
export const FULL_LIMITING_DB = 12;
const HOLD_MS = 1000;
const BAND_HISTORY_MS = 3000;
/** Under this the input counts as silent, and says nothing about a band's level. */
const SILENCE_DB = -90;

/** A bar that rises at once and falls slowly, and a number that stays long enough to be read. */
export interface Peak {
  barDb: number;
  heldDb: number;
  heldUntilMs: number;
}

export interface StageMeters {
  /** Left and right. */
  peaks: Peak[];
  rmsDb: number[];
  /** The limiter's gain reduction, as a positive number. */
  limiting: Peak;
}

export interface BandMeter {
  index: number;
  isSidechain: boolean;
  peak: Peak;
  /** The loudest note, which Each note compares with the threshold. */
  notePeak: Peak;
  /** The readings of the last 3 s, but for those taken while the input was silent. */
  recent: { atMs: number; peakDb: number; notePeakDb: number }[];
}

export interface Meters {
  atMs: number;
  input: StageMeters;
  output: StageMeters;
  /** By band index; a band with no entry has no change. */
  gainChangeDb: number[];
  noteChangesDb?: MeterReading['noteChangesDb'];
  band: BandMeter | null;
}

const restingAt = (db: number): Peak => ({ barDb: db, heldDb: db, heldUntilMs: 0 });
const NO_PEAK = restingAt(METER_FLOOR_DB);
const RESTING_STAGE: StageMeters = {
  peaks: [NO_PEAK, NO_PEAK],
  rmsDb: [METER_FLOOR_DB, METER_FLOOR_DB],
  limiting: restingAt(0),
};

export const RESTING_METERS: Meters = {
  atMs: 0,
  input: RESTING_STAGE,
  output: RESTING_STAGE,
  gainChangeDb: [],
  noteChangesDb: undefined,
  band: null,
};

const NO_LEVELS: Levels = { peakDb: [-120, -120], rmsDb: [-120, -120], clipped: false };

/** What the meters are given once frames have ended. */
export const silentReading = ({ band }: Meters): MeterReading => ({
  input: NO_LEVELS,
  output: NO_LEVELS,
  gainChangeDb: [],
  limitingDb: { input: 0, output: 0 },
  bandLevel: band ? { index: band.index, isSidechain: band.isSidechain, peakDb: -120 } : undefined,
});

export const isSilent = ({ peakDb }: Levels): boolean => Math.max(...peakDb) < SILENCE_DB;

/** The meters after one more reading, taken at `atMs`. */
export function advanceMeters(
  meters: Meters,
  reading: MeterReading,
  atMs: number,
  fallDbPerSec: number,
): Meters {
  // Every bar falls by the same share of its length.
  const fallShare = (fallDbPerSec * (atMs - meters.atMs)) / 1000 / -METER_FLOOR_DB;

  function follow(peak: Peak, levelDb: number, floorDb = METER_FLOOR_DB, topDb = 0): Peak {
    const barDb = Math.max(
      levelDb,
      Math.min(peak.barDb, topDb) - fallShare * (topDb - floorDb),
      floorDb,
    );
    if (levelDb > peak.heldDb) return { barDb, heldDb: levelDb, heldUntilMs: atMs + HOLD_MS };
    return { ...peak, barDb, heldDb: atMs < peak.heldUntilMs ? peak.heldDb : barDb };
  }

  const stage = (name: MeterStage): StageMeters => ({
    peaks: meters[name].peaks.map((peak, side) => follow(peak, reading[name].peakDb[side])),
    rmsDb: reading[name].rmsDb.map((db) => Math.max(db, METER_FLOOR_DB)),
    limiting: follow(meters[name].limiting, reading.limitingDb[name], 0, FULL_LIMITING_DB),
  });

  function band(): BandMeter | null {
    if (!reading.bandLevel) return null;
    const { index, isSidechain, peakDb, notePeakDb = peakDb } = reading.bandLevel;
    const isSame = meters.band?.index === index && meters.band.isSidechain === isSidechain;
    const last = isSame ? meters.band : null;
    const recent = (last?.recent ?? []).filter((each) => atMs - each.atMs < BAND_HISTORY_MS);
    if (!isSilent(reading.input)) recent.push({ atMs, peakDb, notePeakDb });
    return {
      index,
      isSidechain,
      recent,
      peak: follow(last?.peak ?? NO_PEAK, peakDb),
      notePeak: follow(last?.notePeak ?? NO_PEAK, notePeakDb),
    };
  }

  const { gainChangeDb, noteChangesDb } = reading;
  return {
    atMs,
    input: stage('input'),
    output: stage('output'),
    gainChangeDb,
    noteChangesDb,
    band: band(),
  };
}

/** Whether more silence would change nothing. */
export function isAtRest({ input, output, band }: Meters): boolean {
  const peaks = [...input.peaks, ...output.peaks, ...(band ? [band.peak, band.notePeak] : [])];
  return (
    peaks.every(({ heldDb }) => heldDb === METER_FLOOR_DB) &&
    input.limiting.heldDb + output.limiting.heldDb === 0 &&
    !band?.recent.length
  );
}

const recentLevelsDb = ({ recent }: BandMeter, eachNote: boolean): number[] =>
  recent.map(({ peakDb, notePeakDb }) => (eachNote ? notePeakDb : peakDb));

/** The level of a band's loud moments: a tenth of its recent readings reach it. Null in silence. */
export function loudLevelDb(meter: BandMeter, eachNote: boolean): number | null {
  const levels = recentLevelsDb(meter, eachNote).sort((a, b) => b - a);
  return levels[Math.floor(levels.length / 10)] ?? null;
}

/** Whether the input has sounded for most of the last 3 s, and the band stayed under this level. */
export function hasStayedUnder(meter: BandMeter, levelDb: number, eachNote = false): boolean {
  const { recent } = meter;
  return (
    recent.length > 0 &&
    recent[recent.length - 1].atMs - recent[0].atMs > 0.8 * BAND_HISTORY_MS &&
    recentLevelsDb(meter, eachNote).every((db) => db < levelDb)
  );
}
