import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { measureLoudness } from '../../dsp';
import { NO_HARMONY, updateMaster } from '../../state';
import { stateWith } from '../../testing/states';
import { add, atLevel, drums, piece } from '../key/testing/sounds';
import { analyseSong } from '../song';
import { autoGainDb, EqEffectMeter } from '.';
import { anyCurve, renderSong } from './testing/measure';

const BASS_BOOST = [{ type: 'lowShelf', freqHz: 150, gainDb: 6 }];
const eqWith = (bands, master = {}) =>
  updateMaster(stateWith(bands), { autoGain: true, ...master });

describe.each([16_000, 96_000])('a loud master at %i Hz', (rate) => {
  const band = atLevel(piece(0, 'major', 2, { rate }), -20);
  const song = [1, 2].map((seed) =>
    atLevel(add(band, atLevel(drums(16, { rate, seed }), -24)), -11).map(Math.tanh),
  );
  const analysis = analyseSong(song, rate);
  const lufs = (channels) => measureLoudness(channels, rate).integratedLufs;
  const dryLufs = lufs(song);
  const errorLu = (state, gainDb = autoGainDb(state, analysis)) =>
    lufs(renderSong(state, NO_HARMONY, song, rate, gainDb)) - dryLufs;
  const meter = new EqEffectMeter(analysis.spectrogram);
  const unlimitedDb = (state) => meter.estimate(state, NO_HARMONY).autoGainDb;
  const lowCeiling = { outLimiter: { enabled: true, ceilingDb: -1.5 } };

  const cases = [
    ['a bass boost', BASS_BOOST, lowCeiling],
    ['a low cut', [{ type: 'lowCut', freqHz: 400, slopeDbOct: 48 }], lowCeiling],
    ['a harmonic bell', [{ type: 'harmonicBell', freqHz: 100, inKeyGainDb: 12 }], lowCeiling],
    ['bass mono', BASS_BOOST, { ...lowCeiling, bassMono: true, bassMonoHz: 200 }],
    ['an input limiter', [], { inLimiter: { enabled: true, ceilingDb: -9 } }],
  ];

  it.each(rate > 48_000 ? cases.slice(0, 1) : cases)(
    'keeps its loudness through the limiter under %s',
    (_, bands, master) => {
      const state = eqWith(bands, master);
      expect(errorLu(state, unlimitedDb(state))).toBeLessThan(-0.2);
      expect(Math.abs(errorLu(state))).toBeLessThan(0.3);
    },
  );

  if (rate > 48_000) return;

  it('keeps it under any static curve, with the default limiter', () => {
    const holds = fc.property(anyCurve, (bands) => {
      const state = eqWith(bands);
      const gainDb = autoGainDb(state, analysis);
      // With only bass left, no gain brings the loudness back under the ceiling.
      fc.pre(gainDb - unlimitedDb(state) < 6 && gainDb < 48);
      expect(Math.abs(errorLu(state, gainDb))).toBeLessThan(0.3);
    });
    fc.assert(holds, { seed: 5, numRuns: 12 });
  });

  it('gets no make-up with the limiter off or out of reach, and none for a boost into it', () => {
    const makeUpDb = (master) =>
      autoGainDb(eqWith(BASS_BOOST, master), analysis) - unlimitedDb(eqWith(BASS_BOOST));
    expect(makeUpDb({ outLimiter: { enabled: false, ceilingDb: -2 } })).toBeCloseTo(0, 1);
    expect(makeUpDb({ ...lowCeiling, inputGainDb: -9 })).toBeCloseTo(0, 1);
    expect(makeUpDb({ ...lowCeiling, outputGainDb: 6 })).toBe(makeUpDb(lowCeiling));
  });

  it('is not flattened for a loudness that the ceiling rules out', () => {
    const state = eqWith([], { outLimiter: { enabled: true, ceilingDb: -12 } });
    expect(autoGainDb(state, analysis)).toBeLessThan(3);
  });
});
