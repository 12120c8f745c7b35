import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { measureLoudness } from '../../dsp';
import { updateMaster } from '../../state';
import { stateWith } from '../../testing/states';
import { add, atLevel, drums, piece } from '../key/testing/sounds';
import { analyseSong, autoGainDb, EqEffectMeter } from '.';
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
    lufs(renderSong(state, [], song, rate, gainDb)) - dryLufs;
  const lowCeiling = { outLimiter: { enabled: true, ceilingDb: -1.5 } };

  it.each([
    ['a bass boost', BASS_BOOST, lowCeiling],
    ['a low cut', [{ type: 'lowCut', freqHz: 400, slopeDbOct: 48 }], lowCeiling],
    ['a harmonic bell', [{ type: 'harmonicBell', freqHz: 100, inKeyGainDb: 12 }], lowCeiling],
    ['bass mono', BASS_BOOST, { ...lowCeiling, bassMono: true, bassMonoHz: 200 }],
  ])('keeps its loudness through the limiter under %s', (_, bands, master) => {
    const state = eqWith(bands, master);
    const effect = new EqEffectMeter(analysis.spectrogram).measure(state);
    expect(errorLu(state, effect.autoGainDb - effect.makeUpDb)).toBeLessThan(-0.2);
    expect(Math.abs(errorLu(state))).toBeLessThan(0.3);
  });

  if (rate > 48_000) return;

  it('keeps it under any static curve, with the default limiter', () => {
    const holds = fc.property(anyCurve, (bands) => {
      // With only bass left, no gain brings the loudness back under the ceiling.
      fc.pre(new EqEffectMeter(analysis.spectrogram).measure(eqWith(bands)).makeUpDb < 6);
      const isNarrow = bands.some((b) => /harmonic/.test(b.type) && b.harmonicWidthCents < 20);
      expect(Math.abs(errorLu(eqWith(bands)))).toBeLessThan(isNarrow ? 1 : 0.3);
    });
    fc.assert(holds, { seed: 5, numRuns: 20 });
  });

  it('gets no make-up with the limiter off or out of reach, and none for a boost into it', () => {
    const makeUpDb = (master) =>
      new EqEffectMeter(analysis.spectrogram).measure(eqWith(BASS_BOOST, master)).makeUpDb;
    expect(makeUpDb({ outLimiter: { enabled: false, ceilingDb: -2 } })).toBe(0);
    expect(makeUpDb({ ...lowCeiling, inputGainDb: -9 })).toBe(0);
    expect(makeUpDb({ ...lowCeiling, outputGainDb: 6 })).toBe(makeUpDb(lowCeiling));
  });

  it('is not flattened for a loudness that the ceiling rules out', () => {
    const state = eqWith([], { outLimiter: { enabled: true, ceilingDb: -12 } });
    expect(autoGainDb(state, analysis)).toBeLessThan(3);
  });

  it('is followed through a drag by quick measurements', () => {
    const meter = new EqEffectMeter(analysis.spectrogram);
    const at = (gainDb) => eqWith([{ ...BASS_BOOST[0], gainDb }], lowCeiling);
    const full = meter.measure(at(6));
    expect(meter.measure(at(6), [], true)).toEqual(full);
    expect(Math.abs(errorLu(at(7), meter.measure(at(7), [], true).autoGainDb))).toBeLessThan(0.3);
  });
});
