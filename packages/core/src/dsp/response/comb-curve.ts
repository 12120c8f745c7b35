import { clamp } from '../../math';
import { CONCERT_A4_HZ } from '../../music';
import type { Band, Scale } from '../../state';
import { CombFloor } from '../design/comb';
import type { ChangeDb } from '../design/note-gains';
import { LOWEST_MIDI, NOTE_COUNT, type NoteTable } from '../design/note-table';
import { createSolution, peaksPower, type PeakSolver, type Solution } from '../design/peak-solver';
import { DB_PER_NEPER } from '../sections';
import { cachedSolver } from './cascades';
import type { CurveGrid } from './grid';

/** Besides the peaks of a cubic's four notes, this many more on each side count as near. */
const MARGIN = 2;
/** How far past the first and last note a cubic holds, in semitones. */
const OVERHANG = 0.25;

const floor = new CombFloor();
const targetsDb = new Float64Array(NOTE_COUNT);
const farDb = new Float64Array(4);

/** Each band's last solution, with and without dynamics: the solver starts from it next time. */
const lastSolved = new Map<string, { layout: string; solution: Solution }>();

function warmStart(band: Band, scale: Scale, notes: NoteTable, isAtRest: boolean): Solution {
  const owner = `${band.index} ${isAtRest}`;
  const layout = `${band.type} ${scale.notes} ${scale.chord} ${notes.first} ${notes.end}`;
  let last = lastSolved.get(owner);
  if (last?.layout !== layout)
    lastSolved.set(owner, (last = { layout, solution: createSolution() }));
  return last.solution;
}

export function combCurveDb(
  band: Band,
  scale: Scale,
  grid: CurveGrid,
  changeDb: ChangeDb,
): Float64Array {
  const solver = cachedSolver(grid.sampleRate);
  solver.sums.tune(scale);
  floor.design(band, scale, grid.sampleRate);
  floor.writeTargets(targetsDb, band, scale, solver.sums.notes, changeDb);
  const solution = warmStart(band, scale, solver.sums.notes, changeDb === 0);
  solver.solve(targetsDb, band, solution);
  solver.peaks.shape(solution.gainsDb);

  const curve = new Float64Array(grid.xs.length);
  floor.writePower(curve, band, grid.xs, grid.sampleRate);
  addPeaks(solver, grid, curve);
  return curve;
}

/**
 * `curve` comes in as the floor's power at each point, and goes out as the band's decibels.
 *
 * Between two notes only the near peaks change quickly. The others add up to something smooth,
 * which is known on the notes: the target that the solver met, less the near peaks. So a point
 * takes the near peaks one by one, and the rest from a cubic through four notes.
 */
function addPeaks({ sums, peaks }: PeakSolver, grid: CurveGrid, curve: Float64Array): void {
  const { xs, semitones, first, end, tuningA4Hz } = sums.notes;
  const { zeros, poles } = peaks;
  const zeroSizes = zeros.map((zero, note) => zero * semitones[note] * semitones[note]);
  const poleSizes = poles.map((pole, note) => pole * semitones[note] * semitones[note]);
  const offset = LOWEST_MIDI + 12 * Math.log2(tuningA4Hz / CONCERT_A4_HZ);
  const { midis, xs: pointXs } = grid;
  let [validTo, base, from, to] = [-Infinity, 0, 0, 0];
  let [c0, c1, c2, c3] = [0, 0, 0, 0];

  for (let i = 0, count = curve.length; i < count; i++) {
    const position = midis[i] - offset;
    if (position > validTo) {
      if (position < first - OVERHANG || position > end - 1 + OVERHANG) {
        [from, to, validTo] = [first, end, position];
        c0 = c1 = c2 = c3 = 0;
      } else {
        base = clamp(Math.floor(position) - 1, first, end - 4);
        validTo = base === end - 4 ? end - 1 + OVERHANG : base + 2;
        from = Math.max(first, Math.min(base - MARGIN, end - 6 - MARGIN));
        to = Math.min(end, Math.max(base + 4 + MARGIN, first + 6 + MARGIN));
        for (let k = 0; k < 4; k++) {
          const near = peaksPower(sums.distances[base + k], zeros, poles, from, to);
          farDb[k] = targetsDb[base + k] - DB_PER_NEPER * Math.log(near);
        }
        c0 = farDb[0];
        c1 = farDb[1] - c0;
        c2 = (farDb[2] - farDb[1] - c1) / 2;
        c3 = (farDb[3] - c0) / 6 - (farDb[2] - farDb[1]) / 2;
      }
    }
    const x = pointXs[i];
    const y = x - x * x;
    let power = curve[i];
    for (let peak = from; peak < to; peak++) {
      let distance = x - xs[peak];
      distance *= distance;
      power *= (distance + zeroSizes[peak] * y) / (distance + poleSizes[peak] * y);
    }
    const t = position - base;
    curve[i] = DB_PER_NEPER * Math.log(power) + c0 + t * (c1 + (t - 1) * (c2 + (t - 2) * c3));
  }
}
