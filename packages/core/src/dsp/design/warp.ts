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

/** The analog frequency that lands on Nyquist. */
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

const [square, lead, middle, root, near, far] = Array.from({ length: 6 }, () => new Complex());

/** The z inside the unit circle at which x = n/d: d / (d − 2n ± 2√(n(n − d))). */
function placeImage(z: Complex, n: Complex, d: Complex): void {
  root.re = n.re * (n.re - d.re) - n.im * (n.im - d.im);
  root.im = n.re * (n.im - d.im) + n.im * (n.re - d.re);
  root.takeSquareRoot();
  const outward = (d.re - 2 * n.re) * root.re + (d.im - 2 * n.im) * root.im < 0 ? -2 : 2;
  const re = d.re - 2 * n.re + outward * root.re;
  const im = d.im - 2 * n.im + outward * root.im;
  z.re = (d.re * re + d.im * im) / (re * re + im * im);
  z.im = (d.im * re - d.re * im) / (re * re + im * im);
}

/** Solves 4x(1 + Ax) + s²(1 + Bx + Cx²) = 0, with s² in `square`, for `near` and `far`. */
function findImages(): void {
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
  placeImage(sign > 0 ? near : far, square, middle);
  placeImage(sign > 0 ? far : near, middle, lead);
}

/** The roots of s² + sω/Q + ω², or of s + ω. */
export class Roots {
  omega = 0;
  q = 0;
  /** Their digital images, as two polynomials 1 + c₁z⁻¹ + c₂z⁻²: c₁, c₂, c₁, c₂. */
  readonly images = new Float64Array(4);

  /**
   * Sets ω to the analog frequency that lands exactly on the shape's centre. Past the fit, that
   * would shift the whole curve, so only a narrow filter's centre is followed up to Nyquist.
   */
  aimAt({ centre }: Shape, isNarrow = false): void {
    const anchor = Math.min(centre, isNarrow ? Math.PI : FIT_END);
    const x = Math.sin(anchor / 2) * Math.sin(anchor / 2);
    this.omega = (Math.sqrt((4 * x * (1 + A * x)) / (1 + x * (B + C * x))) * centre) / anchor;
  }

  /** Maps the one root, to the first polynomial. */
  mapSingle(): void {
    square.re = this.omega * this.omega;
    square.im = 0;
    findImages();
    this.images[0] = -near.re - far.re;
    this.images[1] = near.re * far.re;
    this.images[2] = this.images[3] = 0;
  }

  mapPair(): void {
    const { images, omega } = this;
    const damping = 0.5 / this.q;
    if (damping < 1) {
      square.re = omega * omega * (2 * damping * damping - 1);
      square.im = omega * omega * 2 * damping * Math.sqrt(1 - damping * damping);
      findImages();
      images[0] = -2 * near.re;
      images[1] = near.re * near.re + near.im * near.im;
      images[2] = -2 * far.re;
      images[3] = far.re * far.re + far.im * far.im;
      return;
    }
    const spread = damping + Math.sqrt(damping * damping - 1);
    square.re = (omega / spread) * (omega / spread);
    square.im = 0;
    findImages();
    const firstNear = near.re;
    const firstFar = far.re;
    square.re = omega * spread * (omega * spread);
    findImages();
    images[0] = -firstNear - near.re;
    images[1] = firstNear * near.re;
    images[2] = -firstFar - far.re;
    images[3] = firstFar * far.re;
  }

  /**
   * Near Nyquist the two images can trade places. A running filter would click at that, so the
   * second is made the one nearest to the last design's, whose c₁ is at `coefs[at]`.
   */
  keepOrder(coefs: Float64Array, at: number, isNumerator: boolean): void {
    const { images } = this;
    const scale = isNumerator ? 1 / coefs[at - 1] : 1;
    const c1 = images[0];
    const c2 = images[1];
    const sideOfMidline =
      (c1 - images[2]) * (2 * scale * coefs[at] - c1 - images[2]) +
      (c2 - images[3]) * (2 * scale * coefs[at + 1] - c2 - images[3]);
    if (sideOfMidline <= 0) return;
    images[0] = images[2];
    images[1] = images[3];
    images[2] = c1;
    images[3] = c2;
  }
}
