import { describe, expect, it } from 'vitest';
import { renderDemoLoop } from '../../packages/audio/src/demo';
import { snare } from '../../packages/audio/src/demo/voices';
import * as eq from '../../packages/core/src';
import * as sound from '../../packages/core/src/dsp/testing/sound';

const { RATE, lastHalf, peakOf, render, rmsDb, scaled, sine } = sound;

const stateOf = (preset, root = 9) =>
  eq.updateLimiter(
    { ...eq.setKey(eq.defaultState(), root, 'minor'), ...eq.factoryEq(preset) },
    'outLimiter',
    { enabled: false },
  );

/** Measures a state in dB, leaving out its output trim. */
function probe(state) {
  const trimDb = state.master.outputGainDb;
  const changeDb = (input, output) => rmsDb(lastHalf(output)) - rmsDb(lastHalf(input)) - trimDb;
  return {
    mid: (freqHz, levelDb = -40) =>
      sound.sineGainDb(state, freqHz, { levelDb, seconds: 2 }) - trimDb,
    side(freqHz) {
      const input = sine(freqHz, -40, 1);
      return changeDb(input, render(state, [input, scaled(input, -1)])[0]);
    },
    inChord(freqHz, notes) {
      const [input, engine] = [sine(freqHz, -40, 2), sound.engineWith(state)];
      engine.setHarmony({ timeline: [], chords: [{ atSec: 0, notes }] });
      return changeDb(input, sound.run(engine, [input])[0]);
    },
    under(sidechainHz, freqHz) {
      const input = sine(freqHz, -40, 1);
      return changeDb(
        input,
        sound.run(sound.engineWith(state), [input], [sine(sidechainHz, -6, 1)])[0],
      );
    },
    /** What is left of a snare hit for 0.1 s from a time on, against the hit's first 0.1 s. */
    ring(fromSec) {
      const hit = new Float32Array(2 * RATE);
      hit.set(scaled(snare(RATE).subarray(0, 0.1 * RATE), 0.25));
      const [output] = render(state, [hit]);
      const during = (sec) => rmsDb(output.subarray(sec * RATE, (sec + 0.1) * RATE));
      return during(fromSec) - during(0);
    },
  };
}

const a = (octave) => 440 * 2 ** (octave - 4);
const bFlat = (octave) => a(octave) * 2 ** (1 / 12);
const [FLAT, SILENT] = [
  [-0.75, 0.75],
  [-Infinity, -24],
];

/** What each name promises in A minor: a measure, and the range in dB that it must fall in. */
const CLAIMS = {
  // Keep tone lowers or raises all notes together, so these claim the distance between two.
  'Key Lift': ({ mid }) => [
    [mid(a(5)) - mid(bFlat(5)), 7, 9],
    [mid(a(5)), 1, 3],
  ],
  'Wrong Note Cleaner': ({ mid }) => [
    [mid(a(4)) - mid(bFlat(4)), 10, 13],
    [mid(a(4)), 0, 2.5],
  ],
  'Tuned Bass': ({ mid }) => [
    [mid(a(1)) - mid(bFlat(1)), 8, 10],
    [mid(a(1)), 1, 3],
    [mid(bFlat(5)), ...FLAT],
  ],
  'Harmonic Shimmer': ({ mid }) => [
    [mid(a(8)), 5, 7],
    [mid(bFlat(8)), -4, -2],
    [mid(a(3)), ...FLAT],
  ],
  'Wide Harmony': ({ mid, side }) => [
    [side(a(5)), 6, 8],
    [side(bFlat(5)), ...FLAT],
    [mid(a(5)), ...FLAT],
  ],
  'Chord Lift': ({ mid, inChord }) => [
    [inChord(bFlat(4), [10, 2, 5]) - inChord(a(4), [10, 2, 5]), 5, 7],
    [mid(a(4)) - mid(bFlat(4)), 8, 10],
  ],
  'Even Bass Line': ({ mid }) => [
    [mid(a(2), -14), -8.5, -6.5],
    [mid(a(2)), ...FLAT],
    [mid(a(5), -14), ...FLAT],
  ],
  'Room for a Voice': ({ under }) => [
    [under(a(4), a(4)), -9.5, -8],
    [under(a(4), 1.5 * a(4)), ...FLAT],
  ],
  'Vocal Presence': ({ mid }) => [
    [mid(40), -15, -10],
    [mid(350), -3, -2],
    [mid(3200), 3, 4.5],
  ],
  'De-esser': ({ mid }) => [
    [mid(7000, -15), -9.5, -6],
    [mid(7000), ...FLAT],
    [mid(300, -15), ...FLAT],
  ],
  'Drum Punch': ({ mid }) => [
    [mid(55), 3, 6],
    [mid(400), -4.5, -2],
    [mid(4000), 2, 4],
  ],
  'Mud Tamer': ({ mid }) => [
    [mid(280, -10), -6.5, -4],
    [mid(280), ...FLAT],
    [mid(3000, -10), ...FLAT],
  ],
  'Rumble Filter': ({ mid }) => [
    [mid(18), ...SILENT],
    [mid(70), ...FLAT],
  ],
  'Sidechain Bass Duck': ({ mid, under }) => [
    [under(55, 60), -11, -8],
    [under(55, 1000), ...FLAT],
    [mid(60), ...FLAT],
  ],
  'Magic Smile': ({ mid }) => [
    [mid(45), 2, 4],
    [mid(1000), ...FLAT],
    [mid(17000), 2, 4],
  ],
  'Warm Tilt': ({ mid }) => [
    [mid(80), 1.5, 4.5],
    [mid(900), ...FLAT],
    [mid(10000), -4.5, -1.5],
  ],
  'Wide Top, Mono Bass': ({ mid, side }) => [
    [side(8000), 4, 5],
    [side(50), ...SILENT],
    [mid(50), ...FLAT],
  ],
  'Harshness Tamer': ({ mid }) => [
    [mid(3200, -15), -5.5, -4],
    [mid(3200), ...FLAT],
    [mid(200, -15), ...FLAT],
  ],
  'Chord Resonator': ({ mid, ring }) => [
    [mid(a(4)) - mid(bFlat(4)), 35, 45],
    [ring(0.3), -20, 0],
  ],
  'Glass Chimes': ({ mid, ring }) => [
    [mid(a(7)) - mid(bFlat(7)), 35, 46],
    [mid(a(7)) - mid(a(2)), 20, Infinity],
    [ring(0.2), -20, 0],
  ],
  'Deep Drone': ({ mid, ring }) => [
    [mid(a(2)) - mid(bFlat(2)), 30, 45],
    [mid(a(2)) - mid(a(8)), 18, Infinity],
    [ring(0.6), -15, 0],
  ],
  'Singing Drums': ({ mid, ring }) => [
    [mid(a(4)), 17, 19],
    [ring(0.15), -15, 0],
    [ring(1.5), -Infinity, -25],
  ],
  Telephone: ({ mid, side }) => [
    [mid(150), ...SILENT],
    [mid(1000), 0, 4],
    [mid(7000), ...SILENT],
    [side(1000), ...SILENT],
  ],
  Underwater: ({ mid }) => [
    [mid(60), ...FLAT],
    [mid(400), 2, 8],
    [mid(1500), ...SILENT],
  ],
};

const demo = renderDemoLoop(RATE);
const peakDb = (channels) => eq.gainToDb(Math.max(...channels.map(peakOf)));
const loudDemo = demo.map((samples) => scaled(samples, eq.dbToGain(-1 - peakDb(demo))));
const demoAnalysis = eq.analyseSong(loudDemo, RATE);

it('has a claim for each preset, and legal names that differ', () => {
  const names = eq.FACTORY_PRESETS.map(({ name }) => name);
  expect(names).toEqual(Object.keys(CLAIMS));
  expect(names.filter((name, i) => eq.nameProblem(name, names.slice(0, i)))).toEqual([]);
  expect(new Set(eq.FACTORY_PRESETS.map(({ id }) => id)).size).toBe(names.length);
});

describe.each(eq.FACTORY_PRESETS)('$name', (preset) => {
  const state = stateOf(preset);

  it('is a legal state', () => expect(eq.readState(state)).toEqual({ state, warnings: [] }));

  it('does what its name says', () => {
    const unmet = CLAIMS[preset.name](probe(state)).filter(
      ([db, min, max]) => !(db >= min && db <= max),
    );
    expect(unmet).toEqual([]);
  });

  it('needs no limiter on music that peaks at −1 dBFS, and keeps its level within 6 dB', () => {
    const engine = eq.createAudioEngine(RATE);
    engine.setListening({ autoGainDb: eq.autoGainDb(state, demoAnalysis) });
    engine.setState(state);
    const output = sound.run(engine, loudDemo);
    expect(peakDb(output)).toBeLessThan(0);
    expect(Math.abs(rmsDb(output[0]) - rmsDb(loudDemo[0]))).toBeLessThan(6);
  });

  const comb = state.bands.find((band) => band.inKeyGainDb > band.outKeyGainDb);
  if (!comb) return;
  it('follows the key', () => {
    const octave = Math.round(4 + Math.log2(comb.freqHz / 440));
    const lead = (root) => {
      const measure = probe(stateOf(preset, root))[comb.channel === 'side' ? 'side' : 'mid'];
      return measure(a(octave)) - measure(bFlat(octave));
    };
    expect(lead(9)).toBeGreaterThan(2);
    expect(lead(10)).toBeLessThan(-2);
  });
});
