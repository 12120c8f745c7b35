import { gainField, type Band } from '../../state';
import { createSections, MAX_PLAIN_SECTIONS } from '../sections';
import type { SectionWriter } from './plain';
import type { Setting } from './setting';
import { Shape, SHAPE_SIZE, type GainChange } from './shape';

/**
 * Turns a setting into sections in two steps, with a list of numbers between them. Any blend of
 * two such lists is a stable filter, so that is where the engine glides.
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
  private hasGain = false;

  constructor(
    private readonly sampleRate: number,
    private readonly write: SectionWriter,
  ) {}

  load({ band }: Setting): void {
    this.band = band;
    this.hasGain = gainField(band.type) !== null;
  }

  readParams(change: GainChange, params: Float64Array): void {
    shape.gainDb = change.changeDb + (this.hasGain ? this.band.gainDb : 0);
    shape.place(this.band, this.sampleRate).save(params, 0);
  }

  writeSections(params: Float64Array, coefs: Float64Array): number {
    return this.write(coefs, this.band, shape.restore(params, 0));
  }
}

export interface Cascade {
  coefs: Float64Array;
  sectionCount: number;
}

/** The sections that a setting comes to rest on. */
export function restingCascade(design: Design, setting: Setting, changeDb = 0): Cascade {
  const params = new Float64Array(design.paramCount);
  const coefs = createSections(design.maxSections);
  design.load(setting);
  design.readParams({ changeDb }, params);
  return { coefs, sectionCount: design.writeSections(params, coefs) };
}
