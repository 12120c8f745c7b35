import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { framesAtRate, readAtRate } from './resample';
import { storeTrack } from './store-track';

const sine = (freqHz, rate) => (i) => Math.sin((2 * Math.PI * freqHz * i) / rate);
const secondOf = (freqHz, sampleRate) => {
  const block = [Float32Array.from({ length: sampleRate }, (_, i) => sine(freqHz, sampleRate)(i))];
  return storeTrack([{ block, sampleRate }]);
};
const errorDb = (samples, ideal) =>
  20 * Math.log10(samples.reduce((worst, x, i) => Math.max(worst, Math.abs(x - ideal(i))), 0));

const rates = fc.constantFrom(8000, 22_050, 44_100, 48_000, 96_000, 192_000);

describe('reading a track at another rate', () => {
  it('gives any tone up to 90% of Nyquist within −90 dB, from any frame', async () => {
    const percent = (max) => fc.integer({ min: 0, max });
    await fc.assert(
      fc.asyncProperty(rates, rates, percent(90), percent(80), async (from, to, pitch, place) => {
        const freqHz = Math.round((pitch / 200) * Math.min(from, to));
        const start = Math.round((place / 100) * to);
        const [samples] = await readAtRate(await secondOf(freqHz, from), to, start, 1000);
        expect(errorDb(samples, (i) => sine(freqHz, to)(start + i))).toBeLessThan(-90);
      }),
    );
  });

  it('lets no tone above the new Nyquist fold back into hearing', async () => {
    const [samples] = await readAtRate(await secondOf(28_000, 96_000), 48_000, 0, 4800);
    expect(errorDb(samples, () => 0)).toBeLessThan(-95);
  });

  it('is silent past the end, also for a track shorter than the filter', async () => {
    const track = await storeTrack([{ block: [Float32Array.of(0.5, 0.5, 0.5)], sampleRate: 8000 }]);
    const [samples] = await readAtRate(track, 48_000, 0, 100);
    expect(framesAtRate(track, 48_000)).toBe(18);
    expect(errorDb(samples, (i) => (i < 18 ? 0.5 : 0))).toBeLessThan(-90);
  });
});
