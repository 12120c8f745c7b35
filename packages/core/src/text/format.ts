import { roundTo } from '../math';

const MINUS = '−';

/** A value that needs more decimals than this was computed, not typed, and is shown rounded. */
const TYPED_DECIMALS = 6;
/** The relative error that a typed value may gain on its way through the state. */
const FLOAT_ERROR = 1e-13;

/** "+9.0", "−3.5" with a true minus, and "0.0" with no sign. */
export function formatSigned(value: number, decimals = 0): string {
  const rounded = roundTo(value, decimals);
  const digits = Math.abs(rounded).toFixed(decimals);
  return rounded === 0 ? digits : (rounded > 0 ? '+' : MINUS) + digits;
}

/** The fewest decimals from `usual` to `most` that show the value exactly, or else `usual`. */
function decimalsFor(value: number, usual: number, most: number): number {
  const tolerance = FLOAT_ERROR * Math.max(1, Math.abs(value));
  for (let decimals = usual; decimals <= most; decimals++) {
    if (Math.abs(roundTo(value, decimals) - value) < tolerance) return decimals;
  }
  return usual;
}

const padded = (value: number, usual: number, most: number): string =>
  value.toFixed(decimalsFor(value, usual, most));

const trimmed = (value: number, usual: number, most: number): number =>
  roundTo(value, decimalsFor(value, usual, most));

/** "659.3 Hz", "1.20 kHz", and "1234.5 Hz" for an exact fraction of a hertz. */
export const formatHz = (hz: number, most = 0): string =>
  roundTo(hz, 1) < 1000 || decimalsFor(hz, 0, most) > 0
    ? `${padded(hz, 1, most)} Hz`
    : `${padded(hz / 1000, 2, most)} kHz`;

/** "+9.0 dB". */
export const formatDb = (db: number, most = 0): string =>
  `${formatSigned(db, decimalsFor(db, 1, most))} dB`;

/** "0.80", "12.5". */
export const formatQ = (q: number, most = 0): string => padded(q, roundTo(q, 2) < 10 ? 2 : 1, most);

/** "4:1" compresses, "1:2" expands. */
function formatRatio(ratio: number, most: number): string {
  const larger = trimmed(Math.max(ratio, 1 / ratio), 2, most);
  return ratio < 1 ? `1:${larger}` : `${larger}:1`;
}

/** "0.25 ms", "120 ms", "1.5 s". */
function formatMs(ms: number, most: number): string {
  const shown = trimmed(ms, ms < 10 ? 2 : ms < 100 ? 1 : 0, most);
  return shown < 1000 || shown % 1 > 0 ? `${shown} ms` : `${trimmed(ms / 1000, 2, most)} s`;
}

function formatCents(cents: number, most: number): string {
  const shown = trimmed(cents, 1, most);
  return `${shown} ${shown === 1 ? 'cent' : 'cents'}`;
}

/** "0:02", or "0:02.5" with one decimal. Like any clock, it never runs ahead. */
export function formatClock(sec: number, decimals = 0): string {
  const shown = Math.floor(Math.max(0, sec) * 10 ** decimals + 1e-6) / 10 ** decimals;
  const seconds = (shown % 60).toFixed(decimals);
  return `${Math.floor(shown / 60)}:${shown % 60 < 10 ? '0' : ''}${seconds}`;
}

/** Each takes the value, and the most decimals that it may use to show it exactly. */
const FORMATS = {
  hz: formatHz,
  db: formatDb,
  dbSpan: (db: number, most: number) => `±${padded(db, 1, most)} dB`,
  q: formatQ,
  ratio: formatRatio,
  ms: formatMs,
  sec: (sec: number, most: number) => `${trimmed(sec, sec < 1 ? 2 : 1, most)} s`,
  cents: formatCents,
  percent: (percent: number, most: number) => `${trimmed(percent, 0, most)}%`,
  slope: (dbPerOctave: number) => `${dbPerOctave} dB/oct`,
  clock: (sec: number, most: number) => formatClock(sec, decimalsFor(sec, 1, most)),
};

export type Unit = keyof typeof FORMATS;

/**
 * A setting as text: exact if it was typed, and else rounded. Where there is room for only
 * `maxDigits`, a longer one is rounded and marked "≈". `parseValue` reads back any other.
 */
export function formatValue(value: number, unit: Unit, maxDigits = Infinity): string {
  const exact = FORMATS[unit](value, TYPED_DECIMALS);
  return exact.replace(/\D/g, '').length <= maxDigits ? exact : `≈${FORMATS[unit](value, 0)}`;
}
