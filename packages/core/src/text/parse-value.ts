import { get as readNote } from '@tonaljs/note';
import { clampTo, type Range } from '../math';
import { CONCERT_A4_HZ, midiToHz } from '../music/pitch';
import type { Unit } from './format';
import { readNumber, type Reading } from './read-number';

export type ValueProblem = 'unreadable' | 'ambiguous' | 'outOfRange';

const MAX_LENGTH = 40;
const CENTS = /^(c|ct|cents?|¢)?$/;
const DECIBELS = /^(db ?(fs|tp|\(fs\)|\(tp\))?|decibels?)?$/;
const SECONDS = /^(s|secs?|seconds?)$/;
const MILLISECONDS = /^(ms|msecs?|milliseconds?)$/;

/** What may follow the number, and what it multiplies the number by. */
const SUFFIXES: Record<Unit, [RegExp, number][]> = {
  hz: [
    [/^(hz|hertz)?$/, 1],
    [/^(k ?(hz)?|kilohertz)$/, 1000],
  ],
  db: [[DECIBELS, 1]],
  dbSpan: [[DECIBELS, 1]],
  q: [[/^q?$/, 1]],
  ratio: [[/^$/, 1]],
  ms: [
    [/^$/, 1],
    [MILLISECONDS, 1],
    [SECONDS, 1000],
  ],
  sec: [
    [/^$/, 1],
    [SECONDS, 1],
    [MILLISECONDS, 0.001],
  ],
  cents: [[CENTS, 1]],
  percent: [[/^(%|percent)?$/, 1]],
  slope: [[/^(db( ?(\/|per)? ?oct(ave)?)?)?$/, 1]],
  clock: [
    [/^$/, 1],
    [SECONDS, 1],
    [MILLISECONDS, 0.001],
    [/^(mins?|minutes?)$/, 60],
  ],
};

const convert = (readings: Reading[], to: (value: number) => number): Reading[] =>
  readings.map((reading) => ({ ...reading, value: to(reading.value) }));

function readAmount(text: string, unit: Unit): Reading[] {
  const [, number = '', suffix = ''] = /^(.*\d[.,]?) ?(\D*)$/.exec(text) ?? [];
  const factor = SUFFIXES[unit].find(([pattern]) => pattern.test(suffix))?.[1];
  return factor ? convert(readNumber(number), (value) => value * factor) : [];
}

function readPitch(text: string, tuningA4Hz: number): Reading[] | null {
  const match = /^([a-g]) ?(##?|bb?|) ?(\d\d?) ?([+-].+)?$/.exec(text);
  if (!match) return null;
  const [, letter, accidental, octave, cents = '0'] = match;
  const { height } = readNote(letter + accidental + Number(octave));
  return convert(readAmount(cents, 'cents'), (value) => midiToHz(height + value / 100, tuningA4Hz));
}

function readRatio(text: string): Reading[] | null {
  const match = /^([\d.,]+) ?(?::|\/|to) ?([\d.,]+)$/.exec(text);
  if (!match) return null;
  const [over] = readNumber(match[2]);
  return over ? convert(readNumber(match[1]), (value) => value / over.value) : [];
}

function readClock(text: string): Reading[] | null {
  const match = /^(?:(\d+):)?(\d+):([0-5]\d(?:[.,]\d+)?)$/.exec(text);
  if (!match) return null;
  const [, hours = '0', minutes, seconds] = match;
  const [{ value }] = readNumber(seconds);
  return [{ value: 3600 * Number(hours) + 60 * Number(minutes) + value }];
}

function read(text: string, unit: Unit, tuningA4Hz: number): Reading[] {
  switch (unit) {
    case 'hz':
      // Engineers write 1.2k as "1k2".
      return (
        readPitch(text, tuningA4Hz) ?? readAmount(text.replace(/^(\d+)k(\d+)/, '$1.$2k'), unit)
      );
    case 'dbSpan':
      return readAmount(text.replace(/^(±|\+\/?-) ?/, ''), unit);
    case 'q':
      return readAmount(text.replace(/^q ?=? ?/, ''), unit);
    case 'ratio':
      return readRatio(text) ?? readAmount(text, unit);
    case 'clock':
      return readClock(text) ?? readAmount(text, unit);
    default:
      return readAmount(text, unit);
  }
}

const tidy = (text: string): string =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[−–—‐]/g, '-')
    .replace(/♯/g, '#')
    .replace(/♭/g, 'b')
    .replace(/’/g, "'")
    .replace(/\s+/g, ' ')
    .trim();

/** Reads a value as people type it. Of two readings, the one within the range wins. */
export function parseValue(
  text: string,
  unit: Unit,
  range: Range,
  tuningA4Hz = CONCERT_A4_HZ,
): { value: number } | { problem: ValueProblem } {
  const tidied = tidy(text);
  const readings = tidied.length > MAX_LENGTH ? [] : read(tidied, unit, tuningA4Hz);
  if (readings.length === 0) return { problem: 'unreadable' };

  const legal = readings.filter(({ value }) => Math.abs(value - clampTo(value, range)) < 1e-9);
  if (legal.length === 0) return { problem: 'outOfRange' };
  if (legal.length > 1 || legal[0].doubtful) return { problem: 'ambiguous' };
  // Fifteen digits drop the residue of scaling: 1.1k is 1100, not 1100.0000000000002.
  return { value: clampTo(Number(legal[0].value.toPrecision(15)), range) };
}
