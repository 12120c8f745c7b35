import { expect, it } from 'vitest';
import { createAudioEngine } from '../../dsp';
import { hz, tones } from '../../dsp/testing/instruments';
import { engineWith, RATE, run, stereoNoise } from '../../dsp/testing/sound';
import { updateDynamics } from '../../state';
import { stateWith } from '../../testing/states';
import { analyseSong, eachNoteThresholdDb, estimateBandLevelDb } from '.';

// Music has higher crests than steady noise, so the estimate runs high in the treble.
const NOISE = stereoNoise(4 * RATE, 0.3);
const { spectrum } = analyseSong(NOISE, RATE);

it.each([
  [[{ freqHz: 100 }], 0],
  [[{ freqHz: 1000, q: 20, gainDb: 12, solo: true }], 0],
  [[{ type: 'highShelf', freqHz: 6000 }], -12],
  [
    [
      { type: 'lowShelf', freqHz: 2000, gainDb: -18 },
      { freqHz: 300, q: 4 },
    ],
    6,
  ],
])('a band’s level is estimated within 7 dB of the engine’s: %j', (bands, inputGainDb) => {
  const state = stateWith(bands);
  state.master.inputGainDb = inputGainDb;
  const band = state.bands.at(-1);
  const engine = createAudioEngine(RATE);
  engine.setListening({ meteredBand: band.index });
  engine.setState(state);
  run(
    engine,
    NOISE.map((side) => side.subarray(0, RATE / 4)),
  );
  const measuredDb = engine.readMeters().bandLevel.peakDb;
  expect(Math.abs(estimateBandLevelDb(state, band, spectrum) - measuredDb)).toBeLessThan(7);
});

it.each([-12, -40])('Each note acts at once on a melody at %i dB', (levelDb) => {
  const melody = new Float32Array(4 * RATE);
  [60, 64, 67, 72, 69, 65, 62, 60].forEach((midi, i) =>
    melody.set(tones([[hz(midi), levelDb]], 0.5), (i * RATE) / 2),
  );
  const state = stateWith([{ type: 'harmonicBell', freqHz: 400, q: 0.3 }]);
  const thresholdDb = eachNoteThresholdDb(
    state,
    state.bands[0],
    analyseSong([melody], RATE).spectrum,
  );
  const engine = engineWith(updateDynamics(state, 0, { eachNote: true, thresholdDb }));
  run(engine, [melody]);
  expect(Math.abs(engine.readMeters().gainChangeDb[0] + 4.5)).toBeLessThan(2);
});
