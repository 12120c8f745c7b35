import type { Shape } from './shape';

/*
 * Maps analog roots to digital ones, so that a filter keeps its magnitude up to Nyquist.
 *
 * The bilinear transform replaces ω² by 4x / (1 − x), with x = sin²(ω/2), which is far off near
 * Nyquist. This replaces it by 4x(1 + Ax) / (1 + Bx + Cx²), a minimax fit that keeps ω within 0.2%
 * up to 2.85 (20 kHz at 44.1 kHz). Each analog root so becomes two digital ones, and both are
 * taken inside the unit circle: the result is stable and minimum phase, even for a corner past
 * Nyquist.
 */
const A = -0.8413663482303722;
const B = -1.1968122130029746;
const C = 0.2680776204261441;
const FIT_END = 2.85;

/** The analog frequency that maps to Nyquist. */
export const NYQUIST = Math.sqrt((4 * (1 + A)) / (1 + B + C));

class Complex {
  re = 0;
  im = 0;

  takeSquareRoot(): void {
    const { re, im } = this;
    const larger = Math.sqrt((Math.sqrt(re * re + im * im) + Math.abs(re)) / 2);
    const smaller = larger === 0 ? 0 : Math.abs(im) / (2 * larger);
    this.re = re >= 0 ? larger : smaller;
    this.im = (re >= 0 ? smaller : larger) * (im < 0 ? -1 : 1);
  }
}

const [square, lead, middle, root, mainRoot, extraRoot] = Array.from(
  { length: 6 },
  () => new Complex(),
);

/** The z inside the unit circle at which x = n/d: d / (d − 2n ± 2√(n(n − d))). */
function mapToZPlane(z: Complex, n: Complex, d: Complex): void {
  root.re = n.re * (n.re - d.re) - n.im * (n.im - d.im);
  root.im = n.re * (n.im - d.im) + n.im * (n.re - d.re);
  root.takeSquareRoot();
  const outward = (d.re - 2 * n.re) * root.re + (d.im - 2 * n.im) * root.im < 0 ? -2 : 2;
  const re = d.re - 2 * n.re + outward * root.re;
  const im = d.im - 2 * n.im + outward * root.im;
  z.re = (d.re * re + d.im * im) / (re * re + im * im);
  z.im = (d.im * re - d.re * im) / (re * re + im * im);
}

/** Solves 4x(1 + Ax) + s²(1 + Bx + Cx²) = 0, with s² in `square`, for `mainRoot` and `extraRoot`. */
function solveDigitalRoots(): void {
  const { re, im } = square;
  lead.re = 4 * A + C * re;
  lead.im = C * im;
  const bRe = 4 + B * re;
  const bIm = B * im;
  root.re = bRe * bRe - bIm * bIm - 4 * (lead.re * re - lead.im * im);
  root.im = 2 * bRe * bIm - 4 * (lead.re * im + lead.im * re);
  root.takeSquareRoot();
  const sign = bRe * root.re + bIm * root.im < 0 ? -1 : 1;
  middle.re = -(bRe + sign * root.re) / 2;
  middle.im = -(bIm + sign * root.im) / 2;
  mapToZPlane(sign > 0 ? mainRoot : extraRoot, square, middle);
  mapToZPlane(sign > 0 ? extraRoot : mainRoot, middle, lead);
}

/** The roots of s² + sω/Q + ω², or of s + ω. */
export class Roots {
  omega = 0;
  q = 0;
  /** The digital roots, as two polynomials 1 + c₁z⁻¹ + c₂z⁻²: c₁, c₂, c₁, c₂. */
  readonly polynomials = new Float64Array(4);

  /**
   * Sets ω to the analog frequency that maps exactly to the shape's centre. Above the fitted range
   * that would shift the whole curve, so there only narrow filters are prewarped.
   */
  prewarp({ centre }: Shape, isNarrow = false): void {
    const anchor = Math.min(centre, isNarrow ? Math.PI : FIT_END);
    const x = Math.sin(anchor / 2) * Math.sin(anchor / 2);
    this.omega = (Math.sqrt((4 * x * (1 + A * x)) / (1 + x * (B + C * x))) * centre) / anchor;
  }

  /** Maps the one root, to the first polynomial. */
  mapSingle(): void {
    square.re = this.omega * this.omega;
    square.im = 0;
    solveDigitalRoots();
    this.polynomials[0] = -mainRoot.re - extraRoot.re;
    this.polynomials[1] = mainRoot.re * extraRoot.re;
    this.polynomials[2] = this.polynomials[3] = 0;
  }

  mapPair(): void {
    const { polynomials, omega } = this;
    const damping = 0.5 / this.q;
    if (damping < 1) {
      square.re = omega * omega * (2 * damping * damping - 1);
      square.im = omega * omega * 2 * damping * Math.sqrt(1 - damping * damping);
      solveDigitalRoots();
      polynomials[0] = -2 * mainRoot.re;
      polynomials[1] = mainRoot.re * mainRoot.re + mainRoot.im * mainRoot.im;
      polynomials[2] = -2 * extraRoot.re;
      polynomials[3] = extraRoot.re * extraRoot.re + extraRoot.im * extraRoot.im;
      return;
    }
    const spread = damping + Math.sqrt(damping * damping - 1);
    square.re = (omega / spread) * (omega / spread);
    square.im = 0;
    solveDigitalRoots();
    const firstMain = mainRoot.re;
    const firstExtra = extraRoot.re;
    square.re = omega * spread * (omega * spread);
    solveDigitalRoots();
    polynomials[0] = -firstMain - mainRoot.re;
    polynomials[1] = firstMain * mainRoot.re;
    polynomials[2] = -firstExtra - extraRoot.re;
    polynomials[3] = firstExtra * extraRoot.re;
  }

  /**
   * Near Nyquist the two polynomials can swap, which would click in a running filter. This puts
   * second the one that is closer to the last design's second, whose c₁ is at `coefs[at]`.
   */
  keepRootOrder(coefs: Float64Array, at: number, isNumerator: boolean): void {
    const { polynomials } = this;
    const normalizer = isNumerator ? 1 / coefs[at - 1] : 1;
    const c1 = polynomials[0];
    const c2 = polynomials[1];
    const sideOfMidline =
      (c1 - polynomials[2]) * (2 * normalizer * coefs[at] - c1 - polynomials[2]) +
      (c2 - polynomials[3]) * (2 * normalizer * coefs[at + 1] - c2 - polynomials[3]);
    if (sideOfMidline <= 0) return;
    polynomials[0] = polynomials[2];
    polynomials[1] = polynomials[3];
    polynomials[2] = c1;
    polynomials[3] = c2;
  }
}
