import { roundTo } from '../math';

const MINUS = '−';

/** "+9.0", "−3.5" with a true minus, and "0.0" with no sign. */
export function formatSigned(value: number, decimals = 0): string {
  const rounded = roundTo(value, decimals);
  const digits = Math.abs(rounded).toFixed(decimals);
  return rounded === 0 ? digits : (rounded > 0 ? '+' : MINUS) + digits;
}

/** The `usual` number of decimals, or up to `extra` more if those show the value exactly. */
function decimalsFor(value: number, usual: number, extra: number): number {
  for (let decimals = usual; decimals <= usual + extra; decimals++) {
    if (Math.abs(roundTo(value, decimals) - value) < 1e-9) return decimals;
  }
  return usual;
}

const padded = (value: number, usual: number, extra: number): string =>
  value.toFixed(decimalsFor(value, usual, extra));

const trimmed = (value: number, usual: number, extra: number): number =>
  roundTo(value, decimalsFor(value, usual, extra));

/** "659.3 Hz", "1.20 kHz". */
export const formatHz = (hz: number, extra = 0): string =>
  trimmed(hz, 1, extra) < 1000
    ? `${padded(hz, 1, extra)} Hz`
    : `${padded(hz / 1000, 2, extra)} kHz`;

/** "+9.0 dB". */
export const formatDb = (db: number, extra = 0): string =>
  `${formatSigned(db, decimalsFor(db, 1, extra))} dB`;

/** "0.80", "12.5". */
export const formatQ = (q: number, extra = 0): string =>
  padded(q, roundTo(q, 2) < 10 ? 2 : 1, extra);

/** "4:1" compresses, "1:2" expands. */
function formatRatio(ratio: number, extra: number): string {
  const larger = trimmed(Math.max(ratio, 1 / ratio), 2, extra);
  return ratio < 1 ? `1:${larger}` : `${larger}:1`;
}

/** "0.25 ms", "120 ms", "1.5 s". */
function formatMs(ms: number, extra: number): string {
  const shown = trimmed(ms, ms < 10 ? 2 : ms < 100 ? 1 : 0, extra);
  return shown < 1000 ? `${shown} ms` : `${trimmed(ms / 1000, 2, extra)} s`;
}

function formatCents(cents: number, extra: number): string {
  const shown = trimmed(cents, 1, extra);
  return `${shown} ${shown === 1 ? 'cent' : 'cents'}`;
}

/** "0:02", or "0:02.5" with one decimal. Like any clock, it never runs ahead. */
export function formatClock(sec: number, decimals = 0): string {
  const shown = Math.floor(Math.max(0, sec) * 10 ** decimals + 1e-6) / 10 ** decimals;
  const seconds = (shown % 60).toFixed(decimals);
  return `${Math.floor(shown / 60)}:${shown % 60 < 10 ? '0' : ''}${seconds}`;
}

const FORMATS = {
  hz: formatHz,
  db: formatDb,
  dbSpan: (db: number, extra: number) => `±${padded(db, 1, extra)} dB`,
  q: formatQ,
  ratio: formatRatio,
  ms: formatMs,
  sec: (sec: number) => `${roundTo(sec, sec < 1 ? 2 : 1)} s`,
  cents: formatCents,
  percent: (percent: number) => `${Math.round(percent)}%`,
  slope: (dbPerOctave: number) => `${dbPerOctave} dB/oct`,
  clock: (sec: number, extra: number) => formatClock(sec, decimalsFor(sec, 1, extra)),
};

export type Unit = keyof typeof FORMATS;

/**
 * A setting as text, with up to `extraDecimals` more than usual if it was typed with them.
 * `parseValue` reads back whatever this prints.
 */
export const formatValue = (value: number, unit: Unit, extraDecimals = 1): string =>
  FORMATS[unit](value, extraDecimals);
