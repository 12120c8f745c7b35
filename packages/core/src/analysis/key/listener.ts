import FFT from 'fft.js';
import { dbToGain, mod, roundTo } from '../../math';
import { CONCERT_A4_HZ, hzToMidi } from '../../music';
import { failedDetection, MIN_SIGNAL_SEC, MORE_SIGNAL_NEEDED, NO_SIGNAL } from './detection';
import type { KeyDetection } from './detection';

export interface KeyListener {
  /** Takes the next samples of one or more channels, in blocks of any length. */
  push(buffer: Float32Array[]): void;
  /** How much of what was pushed is above −50 dBFS. */
  readonly signalSec: number;
  /** The key of everything pushed so far. More can be pushed afterwards. */
  result(): KeyDetection;
}

/** Temperley's Kostka-Payne profiles. */
const PROFILES = {
  major: [0.748, 0.06, 0.488, 0.082, 0.67, 0.46, 0.096, 0.715, 0.104, 0.366, 0.057, 0.4],
  minor: [0.712, 0.084, 0.474, 0.618, 0.049, 0.46, 0.105, 0.747, 0.404, 0.067, 0.133, 0.33],
};

export function createKeyListener(sampleRate: number): KeyListener {
  const size = 2 ** Math.round(Math.log2(sampleRate / 4));
  const fft = new FFT(size);
  const frame = new Float64Array(size);
  const spectrum = new Float64Array(2 * size);
  const chroma = new Float64Array(12);
  let filled = 0;
  let signalSec = 0;

  function analyse(): void {
    if (!frame.some((sample) => Math.abs(sample) > dbToGain(-50))) return;
    signalSec += size / sampleRate;
    fft.realTransform(
      spectrum,
      frame.map((x, i) => x * Math.sin((Math.PI * i) / size) ** 2),
    );
    for (let bin = Math.ceil((80 * size) / sampleRate); bin < (2000 * size) / sampleRate; bin++) {
      const note = Math.round(hzToMidi((bin * sampleRate) / size, CONCERT_A4_HZ));
      chroma[mod(note, 12)] += Math.hypot(spectrum[2 * bin], spectrum[2 * bin + 1]);
    }
  }

  return {
    push([samples]) {
      for (const sample of samples) {
        frame[filled++] = sample || 0;
        if (filled < size) continue;
        analyse();
        filled = 0;
      }
    },
    get signalSec() {
      return signalSec;
    },
    result() {
      if (signalSec === 0) return failedDetection(NO_SIGNAL, 0);
      if (signalSec < MIN_SIGNAL_SEC) return failedDetection(MORE_SIGNAL_NEEDED, signalSec);
      const mean = chroma.reduce((sum, value) => sum + value) / 12;
      const centred = chroma.map((value) => value - mean);
      const [best, second] = (['major', 'minor'] as const)
        .flatMap((mode) =>
          Array.from({ length: 12 }, (_, root) => ({
            key: { root, mode },
            score: PROFILES[mode].reduce((sum, w, i) => sum + w * centred[(root + i) % 12], 0),
          })),
        )
        .sort((a, b) => b.score - a.score);
      return {
        state: 'done',
        secondsAnalysed: signalSec,
        ...best.key,
        confidence: roundTo(best.score / (Math.hypot(...centred) || 1), 2),
        tuningA4Hz: CONCERT_A4_HZ,
        runnerUp: second.key,
      };
    },
  };
}

export function detectKey(buffer: Float32Array[], sampleRate: number): KeyDetection {
  const listener = createKeyListener(sampleRate);
  listener.push(buffer);
  return listener.result();
}
