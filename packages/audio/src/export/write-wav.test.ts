import { buildScale, defaultDynamics, measureLoudness, NO_HARMONY } from '@musical-eq/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { anyState, stateWith } from '../../../core/src/testing/states';
import { bundler } from '../../bundle.mjs';
import { storeTrack } from '../track/store-track';
import { planSegments } from './segments';
import { writeWav } from './write-wav';

// Bundled, the engine runs many times as fast as through Vitest's module loader.
const bundle = bundler(`${import.meta.dirname}/../..`);
const code = await bundle('export/write-segment', { globalName: 'bundled' });
const { writeSegment } = new Function(`${code}; return bundled`)();

const RATE = 1000;
const FRAMES = 60 * RATE + 77;

let seed = 1;
const random = () => (seed = (seed * 48271) % 0x7fffffff) / 0x7fffffff;
/** Noise over a bass note, at a level that jumps between full scale and silence. */
function bursts(frames) {
  let level = 1;
  return Float32Array.from({ length: frames }, (_, i) => {
    if (random() < 1 / RATE) level = [1, 1, 0.3, 0.02, 0][Math.floor(5 * random())];
    return level * (random() - 0.5 + 0.5 * Math.sin((2 * Math.PI * 55 * i) / RATE));
  });
}
const trackOf = (sampleRate, ...block) => storeTrack([{ block, sampleRate }]);
const main = await trackOf(RATE, bursts(FRAMES), bursts(FRAMES));
const sidechain = await trackOf(RATE, bursts(0.9 * FRAMES));

const HARMONY = {
  timeline: [11, 23, 32, 44].map((atSec, i) => ({ atSec, slot: (i + 1) % 2 })),
  chords: Array.from({ length: 40 }, (_, i) => ({
    atSec: 1.43 * i,
    notes: [0, 4, 7].map((step) => (7 * i + step) % 12),
  })),
};

function writersFor(sound, maxCount) {
  const input = { main, harmony: NO_HARMONY, autoGainDb: 0, letRing: false, ...sound };
  return planSegments(input, input.main.frames, RATE, maxCount).map(
    (segment) => (encoding, take) => writeSegment(input, segment, encoding, take),
  );
}

async function exportIn(maxCount, sound, ceilingDb = 0) {
  const options = { bits: 24, ceilingDb, letRing: sound.letRing };
  const file = await writeWav(writersFor(sound, maxCount), sound.main ?? main, options, () => {});
  const parts = [];
  for await (const part of file.parts) parts.push(part);
  const bytes = Buffer.from(await new Blob(parts).arrayBuffer());
  const data = bytes.subarray(parts[0].size);
  expect([file.sizeBytes, bytes.readUInt32LE(4) + 8]).toEqual([bytes.length, bytes.length]);
  expect(bytes.readUInt32LE(parts[0].size - 4)).toBe(data.length);

  const report = await file.report();
  const read = (i) =>
    report.bits === 32 ? data.readFloatLE(4 * i) : data.readIntLE(3 * i, 3) / 2 ** 23;
  const frames = new Float32Array(data.length / (report.bits / 4));
  return { report, sides: [0, 1].map((side) => frames.map((_, i) => read(2 * i + side))) };
}

function differenceDb(a, b) {
  expect(a.length).toBe(b.length);
  return 20 * Math.log10(a.reduce((most, x, i) => Math.max(most, Math.abs(x - b[i])), 0));
}

async function expectSameInSegments(sound) {
  const [joined, whole] = [await exportIn(4, sound), await exportIn(1, sound)];
  for (const side of [0, 1]) {
    expect(differenceDb(joined.sides[side], whole.sides[side])).toBeLessThan(-100);
  }
  const measured = measureLoudness(joined.sides, RATE);
  expect(joined.report.integratedLufs ?? 0).toBeCloseTo(measured.integratedLufs ?? 0, 2);
  expect(joined.report.truePeakDb ?? 0).toBeCloseTo(measured.truePeakDb ?? 0, 1);
  return joined;
}

describe('an export in segments', () => {
  it('is within −100 dBFS of a single pass, with any bands, dynamics and master', async () => {
    const isSame = async (any) => {
      const bands = any.bands.slice(0, 3).map((band) => ({ ...band, enabled: true, solo: false }));
      const state = { ...structuredClone(any), bands, bypass: false };
      state.scaleSlots[1].scale = buildScale(3, 'minor');
      const sound = { state, sidechain, harmony: HARMONY };
      fc.pre(writersFor(sound, 4).length > 1);
      await expectSameInSegments(sound);
    };
    await fc.assert(fc.asyncProperty(anyState, isSame), { numRuns: 10, endOnFailure: true });
  });

  it.each([undefined, [2, 5, 9]])(
    'shares out a band with every switch, held notes %j',
    async (heldNotes) => {
      const dynamics = { ...defaultDynamics(), thresholdDb: -40, eachNote: true };
      const switches = { follows: 'chords', keepAttacks: true, keepTone: true, dynamics };
      const state = stateWith([
        { type: 'harmonicBell', freqHz: 110, inKeyGainDb: 9, ...switches },
        { freqHz: 200, dynamics: { ...dynamics, source: 'sidechain' } },
      ]);
      state.master.inLimiter = { enabled: true, ceilingDb: -6 };
      const sound = { state, sidechain, heldNotes, harmony: HARMONY, letRing: true };
      expect(writersFor(sound, 4)).toHaveLength(4);
      expect((await expectSameInSegments(sound)).sides[0].length).toBeGreaterThan(FRAMES);
    },
  );

  it('is not made of a short track, or of a resonator with held notes', async () => {
    const state = stateWith([{ type: 'harmonicResonator', freqHz: 440, inKeyGainDb: 3 }]);
    expect(writersFor({ state }, 4).length).toBeGreaterThan(1);
    expect(writersFor({ state, heldNotes: [0] }, 4)).toHaveLength(1);
    expect(writersFor({ state, main: await trackOf(RATE, bursts(19 * RATE)) }, 4)).toHaveLength(1);
  });

  it('is all floats if only its last segment passes full scale with no limiter', async () => {
    const samples = bursts(FRAMES).fill(1.5, -9);
    const sound = { state: stateWith([]), main: await trackOf(RATE, samples, samples) };
    const { report, sides } = await exportIn(4, sound, null);
    expect([report.bits, differenceDb(sides[0], samples)]).toEqual([32, -Infinity]);
  });

  it('starts to leave while a segment is unfinished, and fails if that one does', async () => {
    const [first] = writersFor({ state: stateWith([{ freqHz: 100, gainDb: -3 }]) }, 2);
    let fail;
    const stuck = () => new Promise((_, reject) => (fail = reject));
    const options = { bits: 24, ceilingDb: 0, letRing: false };
    const file = await writeWav([first, stuck], main, options, () => {});
    const takeAll = async (takenBytes = 0) => {
      for await (const { size } of file.parts) {
        if ((takenBytes += size) > file.sizeBytes / 3) fail(new Error('No room'));
      }
    };
    await expect(takeAll()).rejects.toThrow('No room');
  });
});
