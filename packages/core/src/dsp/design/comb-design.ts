import { LIMITS } from '../../state';
import { MAX_SECTIONS } from '../sections';
import { floorShape, writeFloor, writeTargets } from './comb';
import type { Design } from './design';
import { NOTE_COUNT, NoteTable } from './note-table';
import { createSolution, type PeakSolver } from './peak-solver';
import { Peaks } from './peaks';
import type { Setting } from './setting';
import { Shape, SHAPE_SIZE, type GainChange } from './shape';

// The parameters are each note's gain, and then these.
const WIDTH = NOTE_COUNT;
const TUNING = NOTE_COUNT + 1;
const FLOOR = NOTE_COUNT + 2;

/** Solving at every tick is too slow, so dynamics interpolate between solutions this far apart. */
const KNOT_DB = 3;
const RESTING_KNOT = LIMITS.rangeDb.max / KNOT_DB;
const KNOT_COUNT = 2 * RESTING_KNOT + 1;

const targetsDb = new Float64Array(NOTE_COUNT);
const peaks = new Peaks();
const shape = new Shape();

/** The four harmonic types: a peak on every note, over a floor for the resonator. */
export class CombDesign implements Design {
  readonly paramCount = FLOOR + SHAPE_SIZE;
  readonly maxSections = MAX_SECTIONS;
  private setting!: Setting;
  private readonly notes: NoteTable;
  private readonly knots = Array.from({ length: KNOT_COUNT }, createSolution);
  private readonly isSolved = new Uint8Array(KNOT_COUNT);

  constructor(private readonly solver: PeakSolver) {
    this.notes = new NoteTable(solver.sums.notes.sampleRate);
  }

  load(setting: Setting): void {
    this.setting = setting;
    this.isSolved.fill(0);
  }

  readParams({ changeDb }: GainChange, params: Float64Array): void {
    const position = RESTING_KNOT + changeDb / KNOT_DB;
    const low = this.gainsAt(Math.floor(position));
    const high = this.gainsAt(Math.ceil(position));
    const blend = position - Math.floor(position);
    for (let note = 0; note < NOTE_COUNT; note++) {
      params[note] = low[note] + blend * (high[note] - low[note]);
    }
    const { band, scale } = this.setting;
    params[WIDTH] = band.harmonicWidthCents;
    params[TUNING] = scale.tuningA4Hz;
    floorShape(shape, band, this.notes.sampleRate).save(params, FLOOR);
  }

  writeSections(params: Float64Array, coefs: Float64Array): number {
    const floorCount = writeFloor(coefs, this.setting.band, shape.restore(params, FLOOR));
    if (params[TUNING] !== this.notes.tuningA4Hz) this.notes.tune(params[TUNING]);
    peaks.widthCents = params[WIDTH];
    peaks.shape(params);
    peaks.write(coefs, floorCount, this.notes);
    return floorCount + NOTE_COUNT;
  }

  private gainsAt(knot: number): Float64Array {
    const { knots, isSolved, solver } = this;
    const solution = knots[knot];
    if (isSolved[knot]) return solution.gainsDb;
    const neighbour = knot > 0 && isSolved[knot - 1] ? knot - 1 : knot + 1;
    if (neighbour < KNOT_COUNT && isSolved[neighbour]) {
      solution.gainsDb.set(knots[neighbour].gainsDb);
      solution.sumsDb.set(knots[neighbour].sumsDb);
    } else {
      solution.gainsDb.fill(0);
      solution.sumsDb.fill(0);
    }
    const { band, scale } = this.setting;
    solver.sums.tune(scale.tuningA4Hz);
    writeTargets(targetsDb, band, scale, solver.sums.notes, (knot - RESTING_KNOT) * KNOT_DB);
    solver.solve(targetsDb, band, solution);
    isSolved[knot] = 1;
    return solution.gainsDb;
  }
}
