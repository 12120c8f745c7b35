import type { Resonance, SongSummary } from '../analysis/song';
import { spectrumBinAt, strongestPeaks } from '../analysis/spectrum';
import { clamp, clampTo } from '../math';
import { hzToMidi } from '../music/pitch';
import type { BandPatch } from '../state/band-edits';
import type { Band, Scale } from '../state/types';
import { keySide } from './comb-shapes';
import { REACH } from './handles';
import { xOfHz, type Plot, type Point } from './plot';
import { yOfLevel } from './spectrum-scale';
import { viewRangeHz } from './viewport';

/** A label's touch target is this high, and at least this wide. */
export const PEAK_LABEL_SIZE = 44;

interface Peak {
  freqHz: number;
  /** Of its label's target. */
  width: number;
}

/** A label's centre, and the tip of its peak. */
export type PeakPlace = Point & { tip: Point };

/** Where a label tries to go, in half labels under its peak's tip: first where the curve is not. */
const DROPS = [2.5, 3.5, 4.6, 5.6, 6.7, 1.5, -1, -2, -3.1, -4.1, -5.2];
/** The axis's labels lie under this. */
const FOOT = 36;

/** Places labels near their peaks, first come first served, out of each other's and the handles' reach. */
export function placePeakLabels<P extends Peak>(
  peaks: P[],
  levelsDb: ArrayLike<number>,
  plot: Plot,
  handles: Point[],
): (P & PeakPlace)[] {
  const half = PEAK_LABEL_SIZE / 2;
  const lowest = plot.height - FOOT - half / 2;
  const taken = handles.map(({ x, y }) => ({ x, y, halfWidth: REACH, halfHeight: REACH }));

  return peaks.flatMap((peak) => {
    const levelDb = levelsDb[Math.round(spectrumBinAt(peak.freqHz))];
    const tip = {
      x: xOfHz(plot, peak.freqHz),
      y: yOfLevel(plot, levelDb),
    };
    if (!(tip.x >= 0 && tip.x <= plot.width && tip.y < plot.height)) return [];
    const halfWidth = peak.width / 2;
    const x = clamp(tip.x, halfWidth, plot.width - halfWidth);
    const y = DROPS.map((drop) => tip.y + drop * half).find(
      (y) =>
        y >= PEAK_LABEL_SIZE &&
        y <= lowest &&
        taken.every(
          (it) =>
            Math.abs(it.x - x) >= it.halfWidth + halfWidth ||
            Math.abs(it.y - y) >= it.halfHeight + half,
        ),
    );
    if (y === undefined) return [];
    taken.push({ x, y, halfWidth, halfHeight: half });
    return [{ ...peak, x, y, tip }];
  });
}

export interface NamedPeak {
  freqHz: number;
  /** Set if the peak stands out all through the song, whatever is played. */
  ring?: Resonance;
}

const peakCount = (plot: Plot): number => clamp(Math.floor(plot.width / 90), 5, 10);

/** The strongest peaks in view of one moment's spectrum. */
export function momentPeaks(levelsDb: ArrayLike<number>, plot: Plot): NamedPeak[] {
  const { min, max } = viewRangeHz(plot.viewport);
  const peaks = strongestPeaks(levelsDb, min, max, peakCount(plot));
  return peaks.map(({ freqHz }) => ({ freqHz }));
}

const SEMITONE = 1 / 12;

/** A song's worst rings in view, and then its strongest peaks that are out of key. */
export function songPeaks(
  song: Pick<SongSummary, 'resonances' | 'peaks'>,
  scale: Scale,
  plot: Plot,
): NamedPeak[] {
  const range = viewRangeHz(plot.viewport);
  const inView = ({ freqHz }: { freqHz: number }) => clampTo(freqHz, range) === freqHz;
  const rings = song.resonances.filter(inView).slice(0, Math.ceil(peakCount(plot) / 2));
  const outOfKey = song.peaks.filter(
    ({ freqHz }) =>
      inView({ freqHz }) &&
      keySide(Math.round(hzToMidi(freqHz, scale.tuningA4Hz)), scale) === 'outOfKey' &&
      rings.every((ring) => Math.abs(Math.log2(ring.freqHz / freqHz)) > SEMITONE / 2),
  );
  return [
    ...rings.map((ring) => ({ freqHz: ring.freqHz, ring })),
    ...outOfKey.slice(0, peakCount(plot) / 2).map(({ freqHz }) => ({ freqHz })),
  ];
}

/** A band that is at least this narrow is there for one peak. */
const NARROW_Q = 4;

/** About a semitone wide. */
const NOTE_Q = 16;

/** The band for a tap on a peak's name: one that takes a ring away, or a flat one on a note. */
export const bandForPeak = ({ freqHz, ring }: NamedPeak): BandPatch =>
  ring ? { freqHz, q: ring.q, gainDb: -Math.round(ring.heightDb) } : { freqHz, q: NOTE_Q };

/** The narrow band that already sits on a peak. */
export const bandOnPeak = (bands: Band[], freqHz: number): Band | undefined =>
  bands.find(
    (band) =>
      (band.type === 'bell' || band.type === 'notch') &&
      band.q >= NARROW_Q &&
      Math.abs(Math.log2(band.freqHz / freqHz)) <= SEMITONE / 2,
  );
