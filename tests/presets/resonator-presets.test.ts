import FFT from 'fft.js';
import { describe, expect, it } from 'vitest';
import { hat, kick, snare } from '../../packages/audio/src/demo/voices';
import * as eq from '../../packages/core/src';
import { noise, RATE, run } from '../../packages/core/src/dsp/testing/sound';

const FFT_SIZE = 2 ** 18;
const LENGTH = FFT_SIZE + RATE;
const BEAT_FRAMES = 0.5 * RATE;

function drumLoop() {
  const loop = new Float32Array(LENGTH);
  const hit = (sound, beat, level) =>
    sound.forEach((sample, i) => (loop[beat * BEAT_FRAMES + i] += level * sample));
  for (let beat = 0; beat * BEAT_FRAMES < LENGTH; beat += 0.5) {
    hit(hat(RATE, 0.02, 2 * beat), beat, 0.12);
    if ([0, 1.5, 2.5].includes(beat % 4)) hit(kick(RATE), beat, 0.18);
    if (beat % 2 === 1) hit(snare(RATE), beat, 0.2);
  }
  return loop;
}

const fft = new FFT(FFT_SIZE);

/** The share of the energy from 100 Hz to 4 kHz that is within 25 cents of the scale's notes. */
function shareOn({ notes }, samples) {
  const spectrum = new Float64Array(2 * FFT_SIZE);
  const hann = (sample, i) => sample * Math.sin((Math.PI * i) / FFT_SIZE) ** 2;
  fft.realTransform(spectrum, Float64Array.from(samples.subarray(-FFT_SIZE), hann));
  let [near, all] = [0, 0];
  for (let bin = Math.ceil((100 * FFT_SIZE) / RATE); bin < (4000 * FFT_SIZE) / RATE; bin++) {
    const power = spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2;
    const midi = 69 + 12 * Math.log2((bin * RATE) / FFT_SIZE / 440);
    all += power;
    if (Math.abs(midi - Math.round(midi)) <= 0.25 && notes[Math.round(midi) % 12]) near += power;
  }
  return near / all;
}

const lufs = (samples) => eq.measureLoudness([samples], RATE).integratedLufs;
const TRIADS = [eq.buildScale(0, 'majorTriad'), eq.buildScale(6, 'minorTriad')];
const presets = eq.FACTORY_PRESETS.filter((each) => eq.hasResonator(eq.factoryEq(each).bands));

describe.each([
  ['white noise', noise(0.1, LENGTH, 12345)],
  ['a drum loop', drumLoop()],
])('on %s', (_, input) => {
  const analysis = eq.analyseSong([input], RATE);

  function expectSinging(state, heldNotes, triad) {
    const engine = eq.createAudioEngine(RATE);
    engine.setListening({ heldNotes, autoGainDb: eq.autoGainDb(state, analysis) });
    engine.setState(state);
    const [output] = run(engine, [input]);
    expect(shareOn(triad, output)).toBeGreaterThan(0.8);
    expect(Math.abs(lufs(output) - lufs(input))).toBeLessThan(3);
  }

  it.each(presets)('$name sings a held triad at the input’s loudness', (preset) => {
    const state = { ...eq.defaultState(), ...eq.factoryEq(preset) };
    for (const triad of TRIADS) {
      const heldNotes = triad.notes.flatMap((isOn, note) => (isOn ? [note] : []));
      expectSinging(state, heldNotes, triad);
    }
  });

  it.each(presets)('$name sings a triad that is kept in a slot', (preset) => {
    const state = eq.setScale({ ...eq.defaultState(), ...eq.factoryEq(preset) }, 0, TRIADS[0]);
    expectSinging(state, null, TRIADS[0]);
  });
});
