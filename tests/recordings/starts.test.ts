import { describe, expect, it } from 'vitest';
import { worstOctaveDb } from '../../bench/song/balance';
import { decodeSong, filtered, listSongs } from '../../bench/song/songs';
import * as eq from '../../packages/core/src';
import { engineWith, rmsDb, run } from '../../packages/core/src/dsp/testing/sound';
import { hasTestData } from '../support/test-data';

const RATE = 24_000;

function started(start, samples) {
  const { spectrum, sections, chords } = eq.analyseSong([samples], RATE);
  const inKey = sections[0]
    ? eq.setKey(eq.defaultState(), sections[0].root, sections[0].mode)
    : eq.defaultState();
  const state = eq.addBand(inKey, eq.startBand(start, inKey, spectrum));
  expect(eq.readState(state)).toEqual({ state, warnings: [] });
  const engine = engineWith(state, RATE);
  engine.setHarmony({ timeline: [], chords });
  return { band: state.bands[0], output: run(engine, [samples])[0] };
}

it.each(eq.STARTS)('"%s" gives silence the band of a song that is not analysed yet', (start) => {
  expect(started(start, new Float32Array(RATE)).band).toEqual(
    eq.startBand(start, eq.defaultState()),
  );
});

describe.skipIf(!hasTestData).each([4, 6])('on recorded song %i', (number) => {
  let cached;
  const song = () =>
    (cached ??= decodeSong(listSongs()[number], RATE, 1)[0]
      .slice(30 * RATE, 50 * RATE)
      .map((sample) => sample / 4));

  it.each(['key', 'chords'])('"%s" changes the notes and not the octaves', (start) => {
    const { output } = started(start, song());
    expect(rmsDb(output.map((sample, i) => sample - song()[i]))).toBeGreaterThan(
      rmsDb(song()) - 15,
    );
    expect(worstOctaveDb([output], [song()], RATE)).toBeLessThan(1.5);
  });

  it('"even" acts at once, at any level', () => {
    for (const samples of [song(), song().map((sample) => sample / 4)]) {
      const lossDb = rmsDb(samples) - rmsDb(started('even', samples).output);
      expect(lossDb).toBeGreaterThan(0.5);
      expect(lossDb).toBeLessThan(6);
    }
  });

  it('the band lies where the notes are', () => {
    const bass = filtered(song(), RATE, 'lowpass=150,lowpass=150');
    expect(started('key', bass).band.freqHz).toBeLessThan(160);
    expect(started('key', song()).band.freqHz).toBeGreaterThan(300);
  });
});
