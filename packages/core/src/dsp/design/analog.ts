import { SECTION_SIZE } from '../sections';

/*
 * Turns any analog section into digital ones with the same magnitude, with no cramping.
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
const NYQUIST = Math.sqrt((4 * (1 + A)) / (1 + B + C));

/** Stands for a zero at infinity. */
export const FAR = 1e6;

/** The analog frequency that lands exactly on the digital one, both in radians a sample. */
export function prewarp(omega: number): number {
  if (omega >= Math.PI) return (omega * NYQUIST) / Math.PI;
  const x = Math.sin(omega / 2) ** 2;
  return Math.sqrt((4 * x * (1 + A * x)) / (1 + x * (B + C * x)));
}

// Complex results are passed in scratch arrays, since this runs on the audio thread.
const root = new Float64Array(2);
/** The two digital roots of one analog root: re, im, re, im. */
const images = new Float64Array(4);
/** Two polynomials 1 + c₁z⁻¹ + c₂z⁻²: c₁, c₂, c₁, c₂. */
const zeros = new Float64Array(4);
const poles = new Float64Array(4);

function takeSquareRoot(re: number, im: number): void {
  const larger = Math.sqrt((Math.sqrt(re * re + im * im) + Math.abs(re)) / 2);
  const smaller = larger === 0 ? 0 : Math.abs(im) / (2 * larger);
  root[0] = re >= 0 ? larger : smaller;
  root[1] = (re >= 0 ? smaller : larger) * (im < 0 ? -1 : 1);
}

/** The z inside the unit circle at which x = n/d: d / (d − 2n ± 2√(n(n − d))). */
function placeImage(at: number, nRe: number, nIm: number, dRe: number, dIm: number): void {
  takeSquareRoot(nRe * (nRe - dRe) - nIm * (nIm - dIm), nRe * (nIm - dIm) + nIm * (nRe - dRe));
  const midRe = dRe - 2 * nRe;
  const midIm = dIm - 2 * nIm;
  const outward = midRe * root[0] + midIm * root[1] < 0 ? -2 : 2;
  const re = midRe + outward * root[0];
  const im = midIm + outward * root[1];
  images[at] = (dRe * re + dIm * im) / (re * re + im * im);
  images[at + 1] = (dIm * re - dRe * im) / (re * re + im * im);
}

/** Solves 4x(1 + Ax) + s²(1 + Bx + Cx²) = 0 for the analog root s, given as s². */
function findImages(re: number, im: number): void {
  const aRe = 4 * A + C * re;
  const aIm = C * im;
  const bRe = 4 + B * re;
  const bIm = B * im;
  takeSquareRoot(
    bRe * bRe - bIm * bIm - 4 * (aRe * re - aIm * im),
    2 * bRe * bIm - 4 * (aRe * im + aIm * re),
  );
  const sign = bRe * root[0] + bIm * root[1] < 0 ? -1 : 1;
  const qRe = -(bRe + sign * root[0]) / 2;
  const qIm = -(bIm + sign * root[1]) / 2;
  placeImage(1 - sign, re, im, qRe, qIm);
  placeImage(1 + sign, qRe, qIm, aRe, aIm);
}

function mapRealRoots(out: Float64Array, first: number, second: number): void {
  findImages(first * first, 0);
  const near = images[0];
  const far = images[2];
  findImages(second * second, 0);
  out[0] = -near - images[0];
  out[1] = near * images[0];
  out[2] = -far - images[2];
  out[3] = far * images[2];
}

/** Maps the roots of s² + sω/Q + ω². */
function mapRootPair(out: Float64Array, omega: number, q: number): void {
  const damping = 0.5 / q;
  if (damping >= 1) {
    const spread = damping + Math.sqrt(damping * damping - 1);
    return mapRealRoots(out, omega / spread, omega * spread);
  }
  const square = omega * omega;
  const sine = Math.sqrt(1 - damping * damping);
  findImages(square * (2 * damping * damping - 1), square * 2 * damping * sine);
  for (let at = 0; at < 4; at += 2) {
    out[at] = -2 * images[at];
    out[at + 1] = images[at] ** 2 + images[at + 1] ** 2;
  }
}

/**
 * Near Nyquist the two images can trade places. A running filter would click at that, so each
 * stays in the section where it is nearest to the last design's (c₁, c₂).
 */
function keepOrder(pair: Float64Array, lastC1: number, lastC2: number): void {
  const c1 = pair[0];
  const c2 = pair[1];
  const stays = (pair[2] - lastC1) ** 2 + (pair[3] - lastC2) ** 2;
  if (!((c1 - lastC1) ** 2 + (c2 - lastC2) ** 2 < stays)) return;
  pair[0] = pair[2];
  pair[1] = pair[3];
  pair[2] = c1;
  pair[3] = c2;
}

/** Writes `zeros` over `poles` from index `from`, scaled to `gain` at z = `edge` (1 or −1). */
function writeSection(coefs: Float64Array, at: number, from: number, edge: number, gain: number) {
  const b0 =
    (gain * (1 + edge * poles[from] + poles[from + 1])) /
    (1 + edge * zeros[from] + zeros[from + 1]);
  coefs[at] = b0;
  coefs[at + 1] = b0 * zeros[from];
  coefs[at + 2] = b0 * zeros[from + 1];
  coefs[at + 3] = poles[from];
  coefs[at + 4] = poles[from + 1];
}

const pairAtNyquist = (omega: number, q: number): number =>
  Math.sqrt((omega * omega - NYQUIST * NYQUIST) ** 2 + ((omega * NYQUIST) / q) ** 2);

/**
 * Writes (s² + sω₁/Q₁ + ω₁²) / (s² + sω₂/Q₂ + ω₂²) as two sections, scaled to `gain` at DC. With
 * ω₁ = 0 it is a high-pass, with `gain` at the top.
 */
export function writeSecondOrder(
  coefs: Float64Array,
  section: number,
  zeroOmega: number,
  zeroQ: number,
  poleOmega: number,
  poleQ: number,
  gain: number,
): void {
  mapRootPair(zeros, zeroOmega, zeroQ);
  const blocksDc = zeroOmega === 0;
  const edgeGain = blocksDc ? (gain * NYQUIST * NYQUIST) / pairAtNyquist(poleOmega, poleQ) : gain;
  writePair(coefs, section, poleOmega, poleQ, blocksDc ? -1 : 1, edgeGain);
}

/** Writes (sω/Q) / (s² + sω/Q + ω²) as two sections. */
export function writeBandPass(coefs: Float64Array, section: number, omega: number, q: number) {
  mapRealRoots(zeros, 0, FAR);
  writePair(coefs, section, omega, q, -1, (NYQUIST * omega) / q / pairAtNyquist(omega, q));
}

function writePair(
  coefs: Float64Array,
  section: number,
  poleOmega: number,
  poleQ: number,
  edge: number,
  gain: number,
): void {
  const at = section * SECTION_SIZE;
  const next = at + SECTION_SIZE;
  mapRootPair(poles, poleOmega, poleQ);
  if (coefs[next] !== 0) {
    keepOrder(poles, coefs[next + 3], coefs[next + 4]);
    if (edge > 0) keepOrder(zeros, coefs[next + 1] / coefs[next], coefs[next + 2] / coefs[next]);
  }
  writeSection(coefs, at, 0, edge, gain);
  writeSection(coefs, next, 2, edge, 1);
}

function mapOneRoot(out: Float64Array, omega: number): void {
  findImages(omega * omega, 0);
  out[0] = -images[0] - images[2];
  out[1] = images[0] * images[2];
}

/** Writes (s + ω₁) / (s + ω₂) as one section, scaled as in `writeSecondOrder`. */
export function writeFirstOrder(
  coefs: Float64Array,
  section: number,
  zeroOmega: number,
  poleOmega: number,
  gain: number,
): void {
  mapOneRoot(zeros, zeroOmega);
  mapOneRoot(poles, poleOmega);
  const at = section * SECTION_SIZE;
  if (zeroOmega > 0) writeSection(coefs, at, 0, 1, gain);
  else writeSection(coefs, at, 0, -1, gain / Math.sqrt(1 + (poleOmega / NYQUIST) ** 2));
}
