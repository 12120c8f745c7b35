import { isHarmonic } from '../../state';
import { CombDesign } from '../design/comb-design';
import { writeCrossover } from '../design/crossover';
import { PlainDesign, steadyCascade, type Cascade } from '../design/design';
import { PeakSolver } from '../design/peak-solver';
import { writePlain } from '../design/plain';
import { writeRegion } from '../design/region';
import type { Setting } from '../design/setting';

let lastSolver: PeakSolver | undefined;

/** A solver's tables are costly, and callers seldom change the rate. */
export function cachedSolver(sampleRate: number): PeakSolver {
  if (lastSolver?.sums.notes.sampleRate !== sampleRate) lastSolver = new PeakSolver(sampleRate);
  return lastSolver;
}

/** The sections that the engine runs for a band. */
export function bandCascade(setting: Setting, sampleRate: number, changeDb = 0): Cascade {
  const design = isHarmonic(setting.band.type)
    ? new CombDesign(cachedSolver(sampleRate))
    : new PlainDesign(sampleRate, writePlain);
  return steadyCascade(design, setting, changeDb);
}

/** The sections that the engine runs for a soloed band. */
export const regionCascade = (setting: Setting, sampleRate: number): Cascade =>
  steadyCascade(new PlainDesign(sampleRate, writeRegion), setting);

/** The sections that the engine runs on one channel for bass mono. */
export const crossoverCascade = (setting: Setting, sampleRate: number): Cascade =>
  steadyCascade(new PlainDesign(sampleRate, writeCrossover), setting);
