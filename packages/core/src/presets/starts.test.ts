import { expect, it } from 'vitest';
import { analyseSong } from '../analysis/song';
import { hz } from '../dsp/testing/instruments';
import { render, rmsDb } from '../dsp/testing/sound';
import { addBand, defaultState } from '../state';
import { startBand } from './starts';

const RATE = 8000;

it('"even" brings down a loud A1 among plucked notes of 0.25 s', () => {
  const [line, loud, noteFrames] = [[36, 33, 38, 40], 33, RATE / 4];
  const input = Float32Array.from({ length: 24 * noteFrames }, (_, i) => {
    const [midi, t] = [line[Math.floor(i / noteFrames) % 4], (i % noteFrames) / RATE];
    const phase = 2 * Math.PI * hz(midi) * t;
    const pluck = Math.min(1, t / 0.004, (0.25 - t) / 0.015) * Math.exp(-2 * t);
    return (midi === loud ? 0.25 : 0.09) * pluck * (Math.sin(phase) + 0.4 * Math.sin(2 * phase));
  });
  const band = startBand('even', defaultState(), analyseSong([input], RATE).spectrum);
  const [output] = render(addBand(defaultState(), band), [input], RATE);
  line.forEach((midi, i) => {
    const note = (samples) => samples.subarray((20 + i) * noteFrames, (21 + i) * noteFrames);
    const lossDb = rmsDb(note(input)) - rmsDb(note(output));
    if (midi === loud) expect(lossDb).toBeGreaterThan(2);
    else expect(Math.abs(lossDb)).toBeLessThan(1.3);
  });
});
