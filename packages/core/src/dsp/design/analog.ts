import { SECTION_SIZE } from '../sections';
import { NYQUIST, Roots } from './warp';

/** Stands for a zero at infinity. */
export const AT_INFINITY = 1e6;
/** Zeros at a lower frequency than this are at DC. */
export const AT_DC = 1e-12;

/** An analog section, `gain` × zeros / poles, to be written as two biquads. */
export class AnalogSection {
  readonly zeros = new Roots();
  readonly poles = new Roots();
  gain = 0;
  /** The share of the gain that is applied in the second biquad. The response is the same. */
  secondSectionGain = 1;
  /** The gain at DC or at Nyquist. */
  private referenceGain = 0;

  /** Writes (s + ω₁) / (s + ω₂) as one section, and a second that only sets the level. */
  writeFirstOrder(coefs: Float64Array, section: number): void {
    const { zeros, poles } = this;
    const referenceZ = this.referenceZ();
    const top = referenceZ > 0 ? 0 : NYQUIST * NYQUIST;
    this.referenceGain =
      this.gain * Math.sqrt((zeros.omega * zeros.omega + top) / (poles.omega * poles.omega + top));
    zeros.mapSingle();
    poles.mapSingle();
    this.writeSections(coefs, section, referenceZ);
  }

  /** Writes (s² + sω₁/Q₁ + ω₁²) / (s² + sω₂/Q₂ + ω₂²) as two sections. */
  writeSecondOrder(coefs: Float64Array, section: number): void {
    const { zeros, poles } = this;
    const referenceZ = this.referenceZ();
    const omega = referenceZ > 0 ? 0 : NYQUIST;
    const numRe = zeros.omega * zeros.omega - omega * omega;
    const numIm = (zeros.omega * omega) / zeros.q;
    const denRe = poles.omega * poles.omega - omega * omega;
    const denIm = (poles.omega * omega) / poles.q;
    this.referenceGain =
      this.gain * Math.sqrt((numRe * numRe + numIm * numIm) / (denRe * denRe + denIm * denIm));

    zeros.mapPair();
    poles.mapPair();
    const second = (section + 1) * SECTION_SIZE;
    if (coefs[second] !== 0) {
      zeros.keepRootOrder(coefs, second + 1, true);
      poles.keepRootOrder(coefs, second + 3, false);
    }
    this.writeSections(coefs, section, referenceZ);
  }

  /** The z at which the gain is matched: 1 (DC), or −1 (Nyquist) if the section blocks DC. */
  private referenceZ(): number {
    return this.zeros.omega <= AT_DC ? -1 : 1;
  }

  private writeSections(coefs: Float64Array, section: number, referenceZ: number): void {
    const zeros = this.zeros.polynomials;
    const poles = this.poles.polynomials;
    for (let pair = 0, at = section * SECTION_SIZE; pair < 4; pair += 2, at += SECTION_SIZE) {
      const level =
        pair === 0 ? this.referenceGain / this.secondSectionGain : this.secondSectionGain;
      const b0 =
        (level * (1 + referenceZ * poles[pair] + poles[pair + 1])) /
        (1 + referenceZ * zeros[pair] + zeros[pair + 1]);
      coefs[at] = b0;
      coefs[at + 1] = b0 * zeros[pair];
      coefs[at + 2] = b0 * zeros[pair + 1];
      coefs[at + 3] = poles[pair];
      coefs[at + 4] = poles[pair + 1];
    }
  }
}
