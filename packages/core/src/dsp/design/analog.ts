import { SECTION_SIZE } from '../sections';
import { NYQUIST, Roots } from './warp';

/** Stands for a zero at infinity. */
export const FAR = 1e6;
/** Zeros at a lower frequency than this are at DC. */
export const AT_DC = 1e-12;

/** An analog section, `gain` × zeros / poles, to be written as digital ones. */
export class AnalogSection {
  readonly zeros = new Roots();
  readonly poles = new Roots();
  gain = 0;
  /** The part of the level that the second section gives. The response does not depend on it. */
  lateGain = 1;
  /** The gain at DC or at Nyquist. */
  private edgeGain = 0;

  /** Writes (s + ω₁) / (s + ω₂) as one section, and a second that only sets the level. */
  writeFirstOrder(coefs: Float64Array, section: number): void {
    const { zeros, poles } = this;
    const edge = this.edge();
    const top = edge > 0 ? 0 : NYQUIST * NYQUIST;
    this.edgeGain =
      this.gain * Math.sqrt((zeros.omega * zeros.omega + top) / (poles.omega * poles.omega + top));
    zeros.mapSingle();
    poles.mapSingle();
    this.writeSections(coefs, section, edge);
  }

  /** Writes (s² + sω₁/Q₁ + ω₁²) / (s² + sω₂/Q₂ + ω₂²) as two sections. */
  writeSecondOrder(coefs: Float64Array, section: number): void {
    const { zeros, poles } = this;
    const edge = this.edge();
    const omega = edge > 0 ? 0 : NYQUIST;
    const numRe = zeros.omega * zeros.omega - omega * omega;
    const numIm = (zeros.omega * omega) / zeros.q;
    const denRe = poles.omega * poles.omega - omega * omega;
    const denIm = (poles.omega * omega) / poles.q;
    this.edgeGain =
      this.gain * Math.sqrt((numRe * numRe + numIm * numIm) / (denRe * denRe + denIm * denIm));

    zeros.mapPair();
    poles.mapPair();
    const second = (section + 1) * SECTION_SIZE;
    if (coefs[second] !== 0) {
      zeros.keepOrder(coefs, second + 1, true);
      poles.keepOrder(coefs, second + 3, false);
    }
    this.writeSections(coefs, section, edge);
  }

  /** The z at which to set the level: 1, unless the section passes no DC. */
  private edge(): number {
    return this.zeros.omega <= AT_DC ? -1 : 1;
  }

  private writeSections(coefs: Float64Array, section: number, edge: number): void {
    const zeros = this.zeros.images;
    const poles = this.poles.images;
    for (let image = 0, at = section * SECTION_SIZE; image < 4; image += 2, at += SECTION_SIZE) {
      const level = image === 0 ? this.edgeGain / this.lateGain : this.lateGain;
      const b0 =
        (level * (1 + edge * poles[image] + poles[image + 1])) /
        (1 + edge * zeros[image] + zeros[image + 1]);
      coefs[at] = b0;
      coefs[at + 1] = b0 * zeros[image];
      coefs[at + 2] = b0 * zeros[image + 1];
      coefs[at + 3] = poles[image];
      coefs[at + 4] = poles[image + 1];
    }
  }
}
