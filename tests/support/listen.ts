import { expect } from '@playwright/test';
import { tone, wav } from '../audio/support/sound';

/** A mono WAV file of a sine at −24 dB. Whole seconds of a whole frequency loop with no seam. */
export const toneFile = (name, { freqHz = 1000, seconds = 4, db = -24, rate = 48_000 } = {}) => ({
  name,
  mimeType: '',
  buffer: wav(rate, tone(freqHz, db, seconds, rate)),
});

/** Runs in the page before the app. `window.output` hears what the worklet sends to the speakers. */
function tapOutput() {
  const { connect } = AudioNode.prototype;
  AudioWorkletNode.prototype.connect = function (target) {
    window.output = new AnalyserNode(this.context, { fftSize: 8192 });
    connect.call(this, window.output);
    return connect.call(this, target);
  };
}

function readLevelDb() {
  if (!window.output) return -200;
  const samples = new Float32Array(window.output.fftSize);
  window.output.getFloatTimeDomainData(samples);
  const power = samples.reduce((sum, x) => sum + x * x, 0) / samples.length;
  return Math.max(-200, 10 * Math.log10(2 * power));
}

/** Call it before the app opens. Levels are those of a sine: its peak, in dB. */
export async function listen(page) {
  await page.addInitScript(tapOutput);
  const levelDb = () => page.evaluate(readLevelDb);
  const poll = (read) => expect.poll(read, { timeout: 40_000, intervals: [100] });
  return {
    expectLevel: (db) => poll(levelDb).toBeCloseTo(db, 0),
    expectSound: () => poll(levelDb).toBeGreaterThan(-50),
    expectSilence: () => poll(levelDb).toBeLessThan(-120),
  };
}
