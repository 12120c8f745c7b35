import { roundTo } from '../math';

const MINUS = '−';

/** "+9.0", "−3.5" with a true minus, and "0.0" with no sign. */
export function formatSigned(value: number, decimals = 0): string {
  const rounded = roundTo(value, decimals);
  const digits = Math.abs(rounded).toFixed(decimals);
  return rounded === 0 ? digits : (rounded > 0 ? '+' : MINUS) + digits;
}

/** "659.3 Hz", "1.20 kHz". */
export const formatHz = (hz: number): string =>
  roundTo(hz, 1) < 1000 ? `${hz.toFixed(1)} Hz` : `${(hz / 1000).toFixed(2)} kHz`;

/** "+9.0 dB". */
export const formatDb = (db: number): string => `${formatSigned(db, 1)} dB`;

/** "0.80", "12.5". */
export const formatQ = (q: number): string => q.toFixed(roundTo(q, 2) < 10 ? 2 : 1);

/** "4:1" compresses, "1:2" expands. */
function formatRatio(ratio: number): string {
  const larger = roundTo(Math.max(ratio, 1 / ratio), 2);
  return ratio < 1 ? `1:${larger}` : `${larger}:1`;
}

/** "0.25 ms", "120 ms", "1.5 s". */
const formatMs = (ms: number): string =>
  Math.round(ms) < 1000 ? `${Number(ms.toPrecision(3))} ms` : `${roundTo(ms / 1000, 2)} s`;

/** "0:02", or "0:02.5" with one decimal. Like any clock, it never runs ahead. */
export function formatClock(sec: number, decimals = 0): string {
  const shown = Math.floor(Math.max(0, sec) * 10 ** decimals + 1e-6) / 10 ** decimals;
  const seconds = (shown % 60).toFixed(decimals);
  return `${Math.floor(shown / 60)}:${shown % 60 < 10 ? '0' : ''}${seconds}`;
}

const FORMATS = {
  hz: formatHz,
  db: formatDb,
  dbSpan: (db: number) => `±${db.toFixed(1)} dB`,
  q: formatQ,
  ratio: formatRatio,
  ms: formatMs,
  cents: (cents: number) => `${roundTo(cents, 1)} ${roundTo(cents, 1) === 1 ? 'cent' : 'cents'}`,
  percent: (percent: number) => `${Math.round(percent)}%`,
  slope: (dbPerOctave: number) => `${dbPerOctave} dB/oct`,
  clock: (sec: number) => formatClock(sec, 1),
};

export type Unit = keyof typeof FORMATS;

/** `parseValue` reads back whatever this prints. */
export const formatValue = (value: number, unit: Unit): string => FORMATS[unit](value);
