import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { measureLoudness } from '../../dsp';
import { buildScale } from '../../music';
import { stateWith } from '../../testing/states';
import { add, atLevel, drums, join, noise, piece, RATE, silence } from '../key/testing/sounds';
import { analyseSong, autoGainDb, EqEffectMeter, guessAutoGainDb } from '.';
import { anyCurve, measureInKeyShare, renderSong } from './testing/measure';

const TIMELINE = [{ atSec: 8, slot: 1 }];
const HARMONIC_BELL = { type: 'harmonicBell', freqHz: 500, inKeyGainDb: 6, outKeyGainDb: -6 };
const band = join(piece(0, 'major', 1), piece(1, 'major', 1));
const SONG = [add(band, drums(16)), add(band, atLevel(noise(16), -30))].map((side) =>
  atLevel(side, -30),
);
const ANALYSIS = analyseSong(SONG, RATE);

function twoKeys(bands, master = {}) {
  const state = stateWith(bands);
  state.scaleSlots[1].scale = buildScale(1, 'major');
  return { ...state, master: { ...state.master, autoGain: true, ...master } };
}
const lufs = (channels) => measureLoudness(channels, RATE).integratedLufs;

/** How much louder the song is with the bands and auto gain than with neither. */
function errorLu(state, timeline, song = SONG, analysis = ANALYSIS) {
  const gainDb = autoGainDb(state, analysis, timeline);
  const without = renderSong({ ...state, bands: [] }, [], song, RATE);
  return lufs(renderSong(state, timeline, song, RATE, gainDb)) - lufs(without);
}

describe('auto gain', () => {
  it('keeps the loudness under any static curve, with or without a key change', () => {
    const holds = fc.property(anyCurve, fc.constantFrom([], TIMELINE), (bands, timeline) => {
      fc.pre(autoGainDb(twoKeys(bands), ANALYSIS, timeline) < 48);
      const isNarrow = bands.some((b) => /harmonic/.test(b.type) && b.harmonicWidthCents < 20);
      expect(Math.abs(errorLu(twoKeys(bands), timeline))).toBeLessThan(isNarrow ? 1 : 0.3);
    });
    fc.assert(holds, { seed: 12, numRuns: 20 });
  });

  it('weighs a side band by the width, and leaves the master gains to the user', () => {
    const state = twoKeys([{ gainDb: 12, q: 0.3, channel: 'side' }], {
      widthPct: 180,
      bassMono: true,
      outputGainDb: -7,
    });
    expect(Math.abs(errorLu(state, []))).toBeLessThan(0.1);
  });

  it('gates as a meter does, when the curve drops half of the song', () => {
    const song = [join(atLevel(noise(40, { darkness: 0.999 }), -25), atLevel(noise(40), -30))];
    const state = twoKeys([{ type: 'lowCut', freqHz: 2000, slopeDbOct: 48 }]);
    expect(Math.abs(errorLu(state, [], song, analyseSong(song, RATE)))).toBeLessThan(0.3);
  });

  it('gates as a meter does, between the hits of a beat', () => {
    const hit = join(atLevel(noise(0.25, { darkness: 0.99 }), -20), atLevel(noise(1.25), -42));
    const song = [join(...Array(12).fill(hit))];
    const state = twoKeys([{ type: 'highShelf', freqHz: 1000, gainDb: 12 }]);
    expect(Math.abs(errorLu(state, [], song, analyseSong(song, RATE)))).toBeLessThan(0.2);
  });

  it('is guessed within a few dB before the song is known, and never as a large boost', () => {
    const resonator = { type: 'harmonicResonator', freqHz: 500, q: 0.4, inKeyGainDb: 20 };
    for (const bands of [[resonator], [HARMONIC_BELL]]) {
      const state = twoKeys(bands);
      const song = [piece(0, 'major', 1)];
      const errorDb = guessAutoGainDb(state, RATE) - autoGainDb(state, analyseSong(song, RATE));
      expect(Math.abs(errorDb)).toBeLessThan(5);
    }
    expect(guessAutoGainDb(twoKeys([]), RATE)).toBe(0);
    expect(guessAutoGainDb(twoKeys([{ type: 'lowCut', freqHz: 6000 }]), RATE)).toBe(6);
  });

  it('is the same under bypass and solo, and 0 with no bands or no sound', () => {
    const state = twoKeys([HARMONIC_BELL]);
    const listening = { ...twoKeys([{ ...HARMONIC_BELL, solo: true }]), bypass: true };
    expect(autoGainDb(state, ANALYSIS)).toBeLessThan(-1);
    expect(autoGainDb(listening, ANALYSIS)).toBe(autoGainDb(state, ANALYSIS));
    expect(autoGainDb(twoKeys([]), ANALYSIS)).toBe(0);
    expect(new EqEffectMeter(analyseSong([silence(3)], RATE).spectrogram).measure(state)).toEqual({
      autoGainDb: 0,
      makeUpDb: 0,
      inKey: null,
    });
  });
});

it.each([[[]], [TIMELINE]])('the in-key share agrees with the sound, for %j', (timeline) => {
  const state = twoKeys([HARMONIC_BELL, { type: 'tilt', gainDb: 6, channel: 'mid' }]);
  const { before, after } = new EqEffectMeter(ANALYSIS.spectrogram).measure(state, timeline).inKey;
  const shareOf = (song) => measureInKeyShare(state, timeline, song, RATE);
  expect(Math.abs(before - shareOf(SONG))).toBeLessThan(0.02);
  expect(Math.abs(after - shareOf(renderSong(state, timeline, SONG, RATE)))).toBeLessThan(0.02);
  expect(after).toBeGreaterThan(before);
});

it('a meter that has measured other states agrees with a new one', () => {
  const meter = new EqEffectMeter(ANALYSIS.spectrogram);
  const step = fc.record({
    bands: fc.subarray([HARMONIC_BELL, { gainDb: 5 }]),
    timeline: fc.constantFrom([], TIMELINE),
    activeSlot: fc.constantFrom(0, 1),
    widthPct: fc.constantFrom(100, 0),
  });
  const agrees = fc.property(step, ({ bands, timeline, activeSlot, widthPct }) => {
    const state = { ...twoKeys(bands, { widthPct }), activeSlot };
    const fresh = new EqEffectMeter(ANALYSIS.spectrogram);
    expect(meter.measure(state, timeline)).toEqual(fresh.measure(state, timeline));
  });
  fc.assert(agrees, { seed: 3, numRuns: 40 });
});
