import { LIMITS, movesEachNote } from '../../state';
import { MAX_SECTIONS } from '../sections';
import { CombFloor, FLOOR_SIZE } from './comb';
import type { Design } from './design';
import { writeNoteGains } from './note-gains';
import { LOWEST_MIDI, NOTE_COUNT, NoteTable } from './note-table';
import { clearSolution, createSolution, type PeakSolver } from './peak-solver';
import { Peaks } from './peaks';
import { ReusedSetting, type Setting } from './setting';
import type { GainChange } from './shape';

// The parameters are each note's gain, and then these.
const WIDTH = NOTE_COUNT;
const TUNING = NOTE_COUNT + 1;
const FLOOR = NOTE_COUNT + 2;

/** Solving at every tick is too slow, so dynamics interpolate between solutions this far apart. */
const KNOT_DB = 3;
const RESTING_KNOT = LIMITS.rangeDb.max / KNOT_DB;
const KNOT_COUNT = 2 * RESTING_KNOT + 1;

const ONE_DB_EACH = new Float64Array(NOTE_COUNT).fill(1);

const targetsDb = new Float64Array(NOTE_COUNT);
const peaks = new Peaks();
const glidingFloor = new CombFloor();

/** The four harmonic types: a peak on every note, over a floor. */
export class CombDesign implements Design {
  readonly paramCount = FLOOR + FLOOR_SIZE;
  readonly maxSections = MAX_SECTIONS;
  private readonly setting = new ReusedSetting();
  private readonly floor = new CombFloor();
  private readonly notes: NoteTable;
  /** The peaks' targets at rest, and how far each moves for one decibel of change. */
  private readonly restingDb = new Float64Array(NOTE_COUNT);
  private readonly changeShares = new Float64Array(NOTE_COUNT);
  private readonly knots = Array.from({ length: KNOT_COUNT }, createSolution);
  private readonly isSolved = new Uint8Array(KNOT_COUNT);
  /** With Each note, the one solution that follows the notes' changes. */
  private readonly tracked = createSolution();
  private isTracking = false;

  constructor(private readonly solver: PeakSolver) {
    this.notes = new NoteTable(solver.sums.notes.sampleRate);
  }

  load({ band, scale }: Setting): void {
    const { floor, changeShares } = this;
    const { sums } = this.solver;
    const { freqsHz, sampleRate } = sums.notes;
    this.setting.set(band, scale);
    this.isSolved.fill(0);
    this.isTracking = false;
    sums.tune(scale);
    floor.design(band, scale, sampleRate).writeTargets(this.restingDb, band, scale, sums.notes, 0);
    const oneDb = movesEachNote(band) ? ONE_DB_EACH : 1;
    writeNoteGains(changeShares, band, scale, freqsHz, LOWEST_MIDI, oneDb);
    writeNoteGains(targetsDb, band, scale, freqsHz, LOWEST_MIDI, 0);
    for (let note = 0; note < NOTE_COUNT; note++) changeShares[note] -= targetsDb[note];
  }

  readParams(change: GainChange, params: Float64Array): void {
    const { band, scale } = this.setting;
    if (change.noteChangesDb) params.set(this.track(change.noteChangesDb));
    else this.interpolate(change, params);
    params[WIDTH] = band.harmonicWidthCents;
    params[TUNING] = scale.tuningA4Hz;
    this.floor.save(params, FLOOR);
  }

  writeSections(params: Float64Array, coefs: Float64Array): number {
    const { notes, setting } = this;
    const floor = glidingFloor.restore(params, FLOOR);
    const floorCount = floor.writeSections(coefs, setting.band, notes.sampleRate);
    if (params[TUNING] !== notes.tuningA4Hz) notes.tune(params[TUNING]);
    peaks.widthCents = params[WIDTH];
    peaks.shape(params);
    peaks.write(coefs, floorCount, notes);
    return floorCount + NOTE_COUNT;
  }

  private interpolate({ changeDb }: GainChange, params: Float64Array): void {
    const position = RESTING_KNOT + changeDb / KNOT_DB;
    const low = this.gainsAt(Math.floor(position));
    const high = this.gainsAt(Math.ceil(position));
    const blend = position - Math.floor(position);
    for (let note = 0; note < NOTE_COUNT; note++) {
      params[note] = low[note] + blend * (high[note] - low[note]);
    }
  }

  /** Each knot is solved from flat, so that it is the same whichever knots were needed before. */
  private gainsAt(knot: number): Float64Array {
    const { restingDb, changeShares, solver, setting } = this;
    const solution = this.knots[knot];
    if (this.isSolved[knot]) return solution.gainsDb;
    for (let note = 0; note < NOTE_COUNT; note++) {
      targetsDb[note] = restingDb[note] + changeShares[note] * (knot - RESTING_KNOT) * KNOT_DB;
    }
    solver.sums.tune(setting.scale);
    solver.solve(targetsDb, setting.band, clearSolution(solution));
    this.isSolved[knot] = 1;
    return solution.gainsDb;
  }

  /** Solves in full once. After that the targets move little between ticks, and one step keeps up. */
  private track(changesDb: Float64Array): Float64Array {
    const { restingDb, changeShares, solver, setting, tracked } = this;
    for (let note = 0; note < NOTE_COUNT; note++) {
      targetsDb[note] = restingDb[note] + changeShares[note] * changesDb[note];
    }
    solver.sums.tune(setting.scale);
    if (this.isTracking) solver.refine(targetsDb, setting.band, tracked);
    else solver.solve(targetsDb, setting.band, clearSolution(tracked));
    this.isTracking = true;
    return tracked.gainsDb;
  }
}
