import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildScale } from '../../music';
import { defaultDynamics, setNoteAmount, updateBand } from '../../state';
import { anyState, stateWith } from '../../testing/states';
import { tuneResonator } from '..';
import { engineWith, largestGap, lastHalf, noise, peakOf, RATE, rmsDb } from '../testing/sound';
import { run, scaled, sine, trebleDb } from '../testing/sound';

const [C, E, A] = [0, 4, 9];
const resonatorState = (ringSec = 1, band = {}, scale = buildScale(0, 'major')) =>
  stateWith(
    [{ type: 'harmonicResonator', freqHz: 440, q: 0.1, ...tuneResonator(440, ringSec), ...band }],
    scale,
  );
const hold = (heldNotes) => (engine) => engine.setListening({ heldNotes });

/** Runs the channels through an engine, and does each step at its time in seconds. */
function perform(state, channels, steps) {
  const engine = engineWith(state);
  const output = channels.map((samples) => samples.slice());
  let start = 0;
  for (const [atSec, step] of [...steps, [channels[0].length / RATE, () => {}]]) {
    const end = Math.round(atSec * RATE);
    engine.process(output.map((samples) => samples.subarray(start, end)));
    step(engine);
    start = end;
  }
  return output;
}

const levelDb = (samples, atSec, seconds = 0.05) =>
  rmsDb(samples.subarray(Math.round(atSec * RATE), Math.round((atSec + seconds) * RATE)));
const tone = sine(440, -20, 3);
const TONE_DB = rmsDb(tone);
const heardDb = (state, heldNotes) =>
  levelDb(perform(state, [tone], [[0, hold(heldNotes)]])[0], 2.5) - TONE_DB;

describe('a held note', () => {
  it('sounds within 60 ms, over the floor that is all there is without it', () => {
    const state = resonatorState();
    const steps = [
      [0, hold([])],
      [1, hold([A])],
    ];
    const [output] = perform(state, [tone], steps);
    expect(levelDb(output, 0.9) - TONE_DB).toBeCloseTo(state.bands[0].outKeyGainDb, 0);
    expect(levelDb(output, 1.05, 0.01) - TONE_DB).toBeGreaterThan(-6);
  });

  it('is no louder than its input, even on a tone that is exactly in tune', () => {
    expect(Math.abs(heardDb(resonatorState(4), [A]))).toBeLessThan(2);
  });

  it('sounds whatever the scale and its amounts say, and silences the notes of the scale', () => {
    const noNotes = { ...buildScale(0, 'major'), notes: Array(12).fill(false) };
    const expected = heardDb(resonatorState(), [A]);
    for (const state of [resonatorState(1, {}, noNotes), setNoteAmount(resonatorState(), A, 0)]) {
      expect(heardDb(state, [A])).toBeCloseTo(expected, 1);
    }
    expect(heardDb(resonatorState(), [C, E])).toBeLessThan(expected - 10);
  });

  it('follows the tuning', () => {
    const at415 = resonatorState(1, {}, buildScale(0, 'major', 415.3));
    expect(heardDb(at415, [A + 1])).toBeGreaterThan(heardDb(at415, [A]) + 6);
  });

  it('keeps its level under auto gain', () => {
    const state = resonatorState();
    state.master.autoGain = true;
    const listen = (engine) => engine.setListening({ heldNotes: [A], autoGainDb: -15 });
    const [output] = perform(state, [tone], [[0, listen]]);
    expect(Math.abs(levelDb(output, 2.5) - TONE_DB)).toBeLessThan(2);
  });

  it('takes over from a ringing scale with no burst', () => {
    const state = resonatorState(2);
    state.master.autoGain = true;
    const listen = (engine) => engine.setListening({ autoGainDb: -state.bands[0].inKeyGainDb });
    const steps = [
      [0, listen],
      [2, hold([A])],
    ];
    const [output] = perform(state, [tone], steps);
    expect(peakOf(output.subarray(RATE)) / peakOf(tone)).toBeLessThan(2);
  });

  it('leaves the other channel and the other harmonic bands alone', () => {
    const input = [tone, scaled(tone, -1)];
    const side = perform(resonatorState(1, { channel: 'mid' }), input, [[0, hold([A])]]);
    expect(largestGap(side[0], tone)).toBeLessThan(1e-7);
    const bell = stateWith([{ type: 'harmonicBell', freqHz: 440, inKeyGainDb: 6 }]);
    expect(perform(bell, [tone], [[0, hold([C])]])).toEqual(run(engineWith(bell), [tone]));
  });

  it('is moved by the band’s dynamics', () => {
    const weak = { inKeyGainDb: -10, outKeyGainDb: -24 };
    const dynamics = { ...defaultDynamics(), thresholdDb: -50, ratio: 10, rangeDb: 10 };
    const plainDb = heardDb(resonatorState(1, weak), [A]);
    expect(heardDb(resonatorState(1, { ...weak, dynamics }), [A])).toBeLessThan(plainDb - 8);
  });
});

describe('a released note', () => {
  const burst = tone.slice().fill(0, RATE);
  const release = [
    [0, hold([A])],
    [1, hold([])],
  ];

  it.each([
    [0.5, 440],
    [2, 440],
    [2, 110],
  ])('falls 60 dB in the ring time of %f s, at %i Hz', (ringSec, freqHz) => {
    const input = sine(freqHz, -20, 2).fill(0, RATE);
    const [output] = perform(resonatorState(ringSec), [input], release);
    const measuredSec = (60 * 0.2) / (levelDb(output, 1.15, 0.1) - levelDb(output, 1.35, 0.1));
    expect(measuredSec / ringSec).toBeCloseTo(1, 1);
  });

  it('rings on under the next chord, and after the scale has taken over', () => {
    for (const next of [[C, E], null]) {
      const [output] = perform(resonatorState(4), [burst], [release[0], [1, hold(next)]]);
      expect(levelDb(output, 1.5) - TONE_DB).toBeGreaterThan(-15);
    }
  });

  it('stops when its band is switched off, and leaves the audio bit for bit', () => {
    const state = resonatorState(8);
    const off = (engine) => engine.setState(updateBand(state, 0, { enabled: false }));
    const [output] = perform(state, [tone], [release[0], [1, off]]);
    expect(lastHalf(output)).toEqual(lastHalf(tone));
  });
});

it('gives the resonator back to the scale', () => {
  const input = noise(0.01, 3 * RATE);
  const steps = [
    [0, hold([A])],
    [0.2, hold(null)],
  ];
  const state = resonatorState(0.5);
  const [played] = perform(state, [input], steps);
  const [unplayed] = run(engineWith(state), [input]);
  expect(largestGap(played.subarray(2.5 * RATE), unplayed.subarray(2.5 * RATE))).toBeLessThan(1e-4);
});

it('makes no click on any key, or on an edit under a held one', () => {
  const state = resonatorState(2, {}, buildScale(0, 'majorTriad'));
  const edit = (patch) => (engine) => engine.setState(updateBand(state, 0, patch));
  const steps = [
    hold([A]),
    hold([A, C, E]),
    hold([]),
    hold([A]),
    edit(tuneResonator(440, 0.4)),
    edit({ channel: 'side' }),
    edit({ freqHz: 3000 }),
    edit({ enabled: false }),
    edit({}),
    hold(null),
  ].map((step, i) => [0.25 * (i + 1), step]);
  const [output] = perform(state, [sine(220, -20, 2.7)], steps);
  expect(trebleDb(output)).toBeLessThan(-90);
});

it('sounds the same in blocks of any length', () => {
  const input = noise(0.1, RATE / 4);
  const ticks = Array.from({ length: 40 }, (_, i) => [(i * 277) / RATE, () => {}]);
  const play = (steps) => perform(resonatorState(), [input], [[0, hold([A, C])], ...steps])[0];
  expect(largestGap(play(ticks), play([]))).toBeLessThan(1e-7);
});

it('gives finite sound for any state, any notes and wild input', () => {
  const notes = fc.subarray([...Array(12).keys()]);
  fc.assert(
    fc.property(anyState, notes, (state, heldNotes) => {
      const bands = state.bands.slice(0, 3).map((band) => ({ ...band, type: 'harmonicResonator' }));
      const input = noise(50, 2000).fill(NaN, 500, 510);
      const [output] = perform({ ...state, bands }, [input], [[0.005, hold(heldNotes)]]);
      expect(peakOf(output)).toBeLessThan(Infinity);
    }),
    { numRuns: 40 },
  );
});
