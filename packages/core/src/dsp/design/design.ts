import { gainField, type Band } from '../../state';
import { createSections, MAX_PLAIN_SECTIONS } from '../sections';
import type { SectionWriter } from './plain';
import type { Setting } from './setting';
import { Shape, SHAPE_GAIN, SHAPE_SIZE, type GainChange } from './shape';

/**
 * Turns a setting into parameters, and those into biquad coefficients. The engine glides the
 * parameters, because any interpolation between two sets of them is a stable filter.
 */
export interface Design {
  readonly paramCount: number;
  readonly maxSections: number;
  load(setting: Setting): void;
  readParams(change: GainChange, params: Float64Array): void;
  /** Returns the number of sections. */
  writeSections(params: Float64Array, coefs: Float64Array): number;
}

const shape = new Shape();

export class PlainDesign implements Design {
  readonly paramCount = SHAPE_SIZE;
  readonly maxSections = MAX_PLAIN_SECTIONS;
  private band!: Band;
  /** The parameters with no dynamics, whose logarithms would otherwise be taken at every tick. */
  private readonly resting = new Float64Array(SHAPE_SIZE);

  constructor(
    private readonly sampleRate: number,
    private readonly write: SectionWriter,
  ) {}

  load({ band }: Setting): void {
    this.band = band;
    shape.gainDb = gainField(band.type) ? band.gainDb : 0;
    shape.place(band, this.sampleRate).save(this.resting, 0);
  }

  readParams(change: GainChange, params: Float64Array): void {
    for (let i = 0; i < SHAPE_SIZE; i++) params[i] = this.resting[i];
    params[SHAPE_GAIN] += change.changeDb;
  }

  writeSections(params: Float64Array, coefs: Float64Array): number {
    return this.write(coefs, this.band, shape.restore(params, 0));
  }
}

export interface Cascade {
  coefs: Float64Array;
  sectionCount: number;
}

/** A setting's biquads once all glides have ended. */
export function steadyCascade(design: Design, setting: Setting, changeDb = 0): Cascade {
  const params = new Float64Array(design.paramCount);
  const coefs = createSections(design.maxSections);
  design.load(setting);
  design.readParams({ changeDb }, params);
  return { coefs, sectionCount: design.writeSections(params, coefs) };
}
