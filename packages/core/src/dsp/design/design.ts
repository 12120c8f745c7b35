import { gainField } from '../../state';
import { createSections, MAX_PLAIN_SECTIONS } from '../sections';
import type { SectionWriter } from './plain';
import type { Setting } from './setting';

/**
 * Turns a setting into sections in two steps, with a list of numbers between them. Any blend of
 * two such lists is a stable filter, so that is where the engine glides.
 */
export interface Design {
  readonly paramCount: number;
  readonly maxSections: number;
  load(setting: Setting): void;
  /** `changeDb` is the dynamics' gain change. */
  readParams(changeDb: number, params: Float64Array): void;
  /** Returns the number of sections. */
  writeSections(params: Float64Array, coefs: Float64Array): number;
}

export class PlainDesign implements Design {
  readonly paramCount = 3;
  readonly maxSections = MAX_PLAIN_SECTIONS;
  private setting!: Setting;

  constructor(
    private readonly sampleRate: number,
    private readonly write: SectionWriter,
  ) {}

  load(setting: Setting): void {
    this.setting = setting;
  }

  readParams(changeDb: number, params: Float64Array): void {
    const { band } = this.setting;
    params[0] = Math.log((2 * Math.PI * band.freqHz) / this.sampleRate);
    params[1] = Math.log(band.q);
    params[2] = changeDb + (gainField(band.type) ? band.gainDb : 0);
  }

  writeSections(params: Float64Array, coefs: Float64Array): number {
    return this.write(
      coefs,
      this.setting.band,
      Math.exp(params[0]),
      Math.exp(params[1]),
      params[2],
    );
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
  design.readParams(changeDb, params);
  return { coefs, sectionCount: design.writeSections(params, coefs) };
}
