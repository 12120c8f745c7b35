import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { measureLoudness } from '../../dsp';
import { buildScale } from '../../music';
import { defaultDynamics, NO_HARMONY } from '../../state';
import { stateWith } from '../../testing/states';
import { add, atLevel, drums, join, noise, piece, RATE, silence } from '../key/testing/sounds';
import { analyseSong, createSongAnalyser } from '../song';
import { autoGainDb, EqEffectMeter, guessAutoGainDb, measureEffect } from '.';
import { runOn } from './passage-player';
import { anyCurve, anyMovingCurve, measureShare, renderSong } from './testing/measure';

const TIMELINE = [{ atSec: 8, slot: 1 }];
const HARMONIC_BELL = { type: 'harmonicBell', freqHz: 500, inKeyGainDb: 6, outKeyGainDb: -6 };
const dynamics = { ...defaultDynamics(), enabled: true, thresholdDb: -45, ratio: 6, rangeDb: 18 };
const COMPRESSOR = { freqHz: 400, q: 0.2, dynamics };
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
function errorLu(state, timeline, song = SONG, analysis = ANALYSIS, sidechain = undefined) {
  const gainDb = autoGainDb(state, analysis, timeline, sidechain);
  const harmony = { timeline, chords: analysis.chords };
  const without = renderSong({ ...state, bands: [] }, NO_HARMONY, song, RATE);
  return lufs(renderSong(state, harmony, song, RATE, gainDb, sidechain)) - lufs(without);
}

describe('auto gain', () => {
  it('keeps the loudness under any static curve, with or without a key change', () => {
    const holds = fc.property(anyCurve, fc.constantFrom([], TIMELINE), (bands, timeline) => {
      fc.pre(guessAutoGainDb(twoKeys(bands), RATE) < 30);
      expect(Math.abs(errorLu(twoKeys(bands), timeline))).toBeLessThan(0.2);
    });
    fc.assert(holds, { seed: 12, numRuns: 12 });
  });

  it('hears a band that compresses, which the estimate misses', () => {
    const state = twoKeys([COMPRESSOR]);
    expect(new EqEffectMeter(ANALYSIS.spectrogram).estimate(state, NO_HARMONY).autoGainDb).toBe(0);
    expect(autoGainDb(state, ANALYSIS)).toBeGreaterThan(4);
    expect(Math.abs(errorLu(state, []))).toBeLessThan(0.1);
  });

  it('follows the analysis’s chords unless it is given others', () => {
    const state = twoKeys([{ ...HARMONIC_BELL, q: 0.3, follows: 'chords', offChordGainDb: -9 }]);
    const wrong = { timeline: [], chords: [{ atSec: 0, notes: [11, 3, 6] }] };
    expect(Math.abs(errorLu(state, []))).toBeLessThan(0.1);
    expect(autoGainDb(state, ANALYSIS, wrong)).toBeGreaterThan(autoGainDb(state, ANALYSIS) + 2);
  });

  describe('on a song so long that only a sample is played', () => {
    const parts = [-38, -24, -30, -21, -27].map((db, i) =>
      atLevel(add(piece(5 * i, 'major', 3), atLevel(drums(24, { bpm: 100 + 7 * i }), db)), db),
    );
    const song = [join(...parts)];
    const analysis = analyseSong(song, RATE);
    const voice = [song[0].toReversed().map((x, i) => ((i / RATE) % 17 < 7 ? 3 * x : 0))];

    it('keeps the loudness under any dynamics and switches', () => {
      const holds = fc.property(anyMovingCurve, (bands) => {
        const state = twoKeys(bands.slice(0, 2));
        fc.pre(guessAutoGainDb(state, RATE) < 30);
        expect(Math.abs(errorLu(state, TIMELINE, song, analysis, voice))).toBeLessThan(0.4);
      });
      fc.assert(holds, { seed: 21, numRuns: 5 });
    });

    it('hears a sidechain that comes and goes', () => {
      const state = twoKeys([{ ...COMPRESSOR, dynamics: { ...dynamics, source: 'sidechain' } }]);
      expect(Math.abs(errorLu(state, [], song, analysis, voice))).toBeLessThan(0.3);
      const rough = [];
      const work = new EqEffectMeter(analysis.spectrogram).measure(state, NO_HARMONY, (effect) =>
        rough.push(effect),
      );
      expect(Math.abs(runOn(work, song, voice).autoGainDb - rough[0].autoGainDb)).toBeLessThan(1);
    });

    it('is exactly 0 for an EQ that changes nothing', () => {
      expect(autoGainDb(twoKeys([{}], { widthPct: 50, outputGainDb: 3 }), analysis)).toBe(0);
    });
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

  it('is guessed within a few dB before the song is known', () => {
    const resonator = { type: 'harmonicResonator', freqHz: 500, q: 0.4, inKeyGainDb: 20 };
    for (const bands of [[resonator], [HARMONIC_BELL]]) {
      const state = twoKeys(bands);
      const song = [piece(0, 'major', 1)];
      const errorDb = guessAutoGainDb(state, RATE) - autoGainDb(state, analyseSong(song, RATE));
      expect(Math.abs(errorDb)).toBeLessThan(5);
    }
    expect(guessAutoGainDb(twoKeys([]), RATE)).toBe(0);
  });

  it('is the same under bypass and solo, and 0 with no bands or no sound', () => {
    const state = twoKeys([HARMONIC_BELL]);
    const listening = { ...twoKeys([{ ...HARMONIC_BELL, solo: true }]), bypass: true };
    expect(autoGainDb(state, ANALYSIS)).toBeLessThan(-1);
    expect(autoGainDb(listening, ANALYSIS)).toBe(autoGainDb(state, ANALYSIS));
    expect(autoGainDb(twoKeys([]), ANALYSIS)).toBe(0);
    for (const sec of [0, 3]) {
      expect(measureEffect(state, analyseSong([silence(sec)], RATE))).toEqual({
        autoGainDb: 0,
        outputLufs: null,
        inKey: null,
        inChord: null,
      });
    }
  });

  it.each([NaN, 1e5])('is not moved by a sample of %d', (bad) => {
    const damaged = analyseSong([SONG[0].with(50_000, bad), SONG[1]], RATE);
    const state = twoKeys([{ type: 'lowCut', freqHz: 400 }]);
    expect(autoGainDb(state, damaged)).toBeCloseTo(autoGainDb(state, ANALYSIS), 1);
    expect(damaged.loudnessLufs).toBeCloseTo(ANALYSIS.loudnessLufs, 1);
  });

  it('is estimated for a stream, whose sound is not kept', () => {
    const analyser = createSongAnalyser(RATE);
    analyser.push(SONG);
    expect(Math.abs(errorLu(twoKeys([HARMONIC_BELL]), [], SONG, analyser.result()))).toBeLessThan(
      0.3,
    );
  });

  it('goes on from its measurement in a drag, and drops that with the band', () => {
    const meter = new EqEffectMeter(ANALYSIS.spectrogram);
    const estimateDb = (bands) => meter.estimate(twoKeys(bands), NO_HARMONY).autoGainDb;
    const measured = runOn(meter.measure(twoKeys([COMPRESSOR]), NO_HARMONY), SONG);
    expect(estimateDb([{ ...COMPRESSOR, freqHz: 410 }])).toBeCloseTo(measured.autoGainDb, 1);
    expect(estimateDb([])).toBe(0);
    runOn(meter.measure(twoKeys([]), NO_HARMONY), SONG);
    expect(estimateDb([COMPRESSOR])).toBe(measured.autoGainDb);
  });
});

it.each([1, 2])('the loudness of %i channels agrees with a meter, in and out', (count) => {
  const song = SONG.slice(0, count);
  const analysis = analyseSong(song, RATE);
  expect(Math.abs(analysis.loudnessLufs - lufs(song))).toBeLessThan(0.1);
  const driven = { inputGainDb: 20, inLimiter: { enabled: true, ceilingDb: -12 }, outputGainDb: 9 };
  for (const master of [{}, { autoGain: false, outputGainDb: -4 }, driven]) {
    const state = twoKeys([COMPRESSOR], master);
    const effect = measureEffect(state, analysis);
    const output = renderSong(state, NO_HARMONY, song, RATE, effect.autoGainDb);
    expect(Math.abs(effect.outputLufs - lufs(output))).toBeLessThan(0.1);
  }
});

it.each([[[]], [TIMELINE]])('the note shares agree with the sound, for %j', (timeline) => {
  const harmony = { timeline, chords: ANALYSIS.chords };
  for (const [kind, follows] of Object.entries({ inKey: 'key', inChord: 'chords' })) {
    const state = twoKeys([
      { ...HARMONIC_BELL, follows },
      { type: 'tilt', gainDb: 6, channel: 'mid' },
    ]);
    const effect = new EqEffectMeter(ANALYSIS.spectrogram).estimate(state, harmony);
    const { before, after } = effect[kind];
    const shareOf = (song) => measureShare(kind, state, harmony, song, RATE);
    // A frame of the spectrogram can span two chords.
    const margin = kind === 'inKey' ? 0.02 : 0.05;
    expect(Math.abs(before - shareOf(SONG))).toBeLessThan(margin);
    expect(Math.abs(after - shareOf(renderSong(state, harmony, SONG, RATE)))).toBeLessThan(margin);
    expect(after).toBeGreaterThan(before);
    expect(effect.inChord === null).toBe(follows === 'key');
  }
});

it('a meter that has estimated other states agrees with a new one', () => {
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
    const harmony = { timeline, chords: [] };
    expect(meter.estimate(state, harmony)).toEqual(fresh.estimate(state, harmony));
  });
  fc.assert(agrees, { seed: 3, numRuns: 40 });
});
