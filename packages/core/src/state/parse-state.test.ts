import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyState, stateWith } from '../testing/states';
import {
  defaultDynamics,
  defaultState,
  formatState,
  InvalidStateError,
  LIMITS,
  parseState,
  readState,
  setKey,
  updateMaster,
} from '.';

const sample = () => stateWith([{ gainDb: 3 }, { type: 'notch', dynamics: defaultDynamics() }]);

function fileWith(change, version = 2) {
  const state = { ...sample(), version };
  change(state);
  return JSON.stringify(state);
}

function reasonFor(text) {
  try {
    parseState(text);
  } catch (error) {
    expect(error.message).toBe('Not a valid EQ state');
    return error.reason;
  }
}

it('reads an exported file the same with a byte-order mark and CRLF', () => {
  fc.assert(
    fc.property(anyState, (state) => {
      const text = `\ufeff${formatState(state).replaceAll('\n', '\r\n')}`;
      expect(parseState(text)).toEqual({ state, warnings: [] });
    }),
  );
});

it.each([
  [' \n', 'the file is empty'],
  ['ID3\x04', 'this is some other kind of file (not UTF-8 JSON that starts with "{")'],
  ['{\0"\0v\0', 'not UTF-8 JSON'],
  ['{"version": 1,', 'the file is damaged or cut short ('],
  ['null', 'some other kind of file (the top level should be an object, not null)'],
  ['{"version": 4, "sources": []}', 'some other kind of file (no bands)'],
  ['{"name": "x"}', 'some other kind of file (no version)'],
  [fileWith(() => {}, '2'), 'the version number can’t be read'],
  [fileWith((s) => delete s.master.widthPct), 'the stereo width is missing (no master.widthPct)'],
  [
    fileWith((s) => (s.bands[1].q = '2')),
    'band 2’s Q can’t be read (bands[1].q should be a number, not "2")',
  ],
  [fileWith((s) => (s.bands[0].type = 'comb')), 'should be a known band type, not "comb"'],
  [fileWith((s) => (s.bands[1].index = 0)), 'two bands can’t be told apart ("index" is 0 twice)'],
  [fileWith((s) => (s.scaleSlots[1].slot = 0)), 'two scale slots can’t be told apart'],
  [fileWith((s) => s.scaleSlots[2].scale.notes.pop()), 'slot 3’s set of notes can’t be read'],
  [JSON.stringify(stateWith(Array(17).fill({}))), 'it has more than 16 bands'],
])('names the cause of refusal %#', (text, reason) => expect(reasonFor(text)).toContain(reason));

it('refuses a text of over 1 MB, even one that holds a state', () => {
  expect(reasonFor(formatState(sample()).padEnd(1_000_001))).toBe('the file is larger than 1 MB');
});

it('holds values within their limits, and says which', () => {
  const text = fileWith((s) => {
    s.bands[1].dynamics.ratio = 0;
    s.master.outLimiter.ceilingDb = 12345;
  });
  const { state, warnings } = parseState(text.replace('12345', '1e999'));
  expect(state.bands[1].dynamics.ratio).toBe(0.1);
  expect(state.master.outLimiter.ceilingDb).toBe(0);
  expect(warnings).toEqual([
    'Band 2’s ratio was out of range, and is now 0.1 (bands[1].dynamics.ratio was 0)',
    'The limiter ceiling was out of range, and is now 0 (master.outLimiter.ceilingDb was Infinity)',
  ]);
});

it('reads a version 1 file as the same state', () => {
  expect(parseState(fileWith(() => {}, 1))).toStrictEqual({ state: sample(), warnings: [] });
});

it('keeps note amounts and auto gain, and holds the amounts from 0 to 2', () => {
  const text = fileWith((s) => {
    s.scaleSlots[1].scale.noteAmounts = [-1, 0.5, 3, ...Array(9).fill(1)];
    s.master.autoGain = true;
  });
  const { state, warnings } = parseState(text);
  expect(state.scaleSlots[1].scale.noteAmounts).toEqual([0, 0.5, 2, ...Array(9).fill(1)]);
  expect(state.master.autoGain).toBe(true);
  expect(warnings).toHaveLength(2);
});

it('orders the bands, and fills in absent slots and dynamics', () => {
  const text = fileWith((s) => {
    delete s.bands[0].dynamics;
    s.bands.reverse();
    s.scaleSlots = [s.scaleSlots[3]];
  });
  expect(parseState(text)).toEqual({ state: sample(), warnings: [] });
});

describe('a newer version', () => {
  it('drops unknown fields, and warns', () => {
    const { state, warnings } = parseState(fileWith((s) => (s.phase = s.bands[0].drive = 1), 4));
    expect(state).toEqual(sample());
    expect(warnings).toEqual([expect.stringContaining('newer version')]);
  });

  it.each([{ type: 'spectral' }, { channel: 'left' }, { index: 20 }])(
    'leaves out a band with %o',
    (patch) => {
      const { state, warnings } = parseState(fileWith((s) => Object.assign(s.bands[0], patch), 4));
      expect(state.bands).toEqual([sample().bands[1]]);
      expect(warnings[1]).toContain(`Band 1 was left out (bands[0].${Object.keys(patch)}`);
    },
  );

  it.each(['scaleSlots', 'master', 'bands'])('loads what it has when %s is missing', (part) => {
    const whole = setKey(updateMaster(sample(), { widthPct: 150 }), 9, 'minor');
    const parsed = readState({ ...whole, version: 4, [part]: undefined });
    expect(parsed.state).toEqual({ ...whole, [part]: defaultState()[part] });
    expect(parsed.warnings[1]).toContain(`is not in the file (no ${part})`);
    expect(parsed.lacksKeys ?? false).toBe(part === 'scaleSlots');
  });

  it('says once that a band of a new type is left out, whatever fields it lacks', () => {
    const { warnings } = readState({ ...sample(), version: 4, bands: [{ type: 'spectral' }] });
    expect(warnings.slice(1)).toEqual([
      'Band 1 was left out (bands[0].type should be a known band type, not "spectral")',
    ]);
  });

  it('loads 16 bands of a file that has more', () => {
    const parsed = readState({ ...stateWith(Array(18).fill({ gainDb: 2 })), version: 4 });
    expect(parsed.state.bands).toHaveLength(16);
  });

  it('puts defaults in place of values that it does not know, and keeps their neighbours', () => {
    const text = fileWith((s) => {
      s.bands[0].slopeDbOct = 96;
      Object.assign(s.bands[1].dynamics, { source: 'midi', ratio: 5 });
      Object.assign(s.master, { bassMono: 'auto', widthPct: 150 });
      s.scaleSlots.push({ ...s.scaleSlots[0], slot: 8 });
      s.activeSlot = 8;
    }, 4);
    const expected = sample();
    expected.bands[1].dynamics.ratio = 5;
    expected.master.widthPct = 150;
    expect(parseState(text).state).toEqual(expected);
  });
});

/** Every container in a value, with each of its keys. */
const places = (value) =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [[value, key], ...places(value[key])])
    : [];

it('gives a legal state or a refusal, whatever stands in any field', () => {
  const junk = fc.oneof(fc.jsonValue({ maxDepth: 1 }), fc.double(), fc.constant(undefined));
  fc.assert(
    fc.property(fc.nat(), junk, fc.constantFrom(1, 2, 3), (pick, value, version) => {
      const damaged = { ...sample(), version, scaleSlots: defaultState().scaleSlots.slice(0, 1) };
      const [container, key] = places(damaged)[pick % places(damaged).length];
      container[key] = value;
      let state;
      try {
        ({ state } = readState(damaged));
      } catch (error) {
        return void expect(error).toBeInstanceOf(InvalidStateError);
      }
      expect(readState(state)).toEqual({ state, warnings: [] });
      for (const [fields, field] of places(state).filter(([, name]) => name in LIMITS)) {
        expect(fields[field] >= LIMITS[field].min && fields[field] <= LIMITS[field].max).toBe(true);
      }
    }),
    { numRuns: 1500 },
  );
});
