import { expect, it } from 'vitest';
import { decodeSong } from '../../bench/song/songs';
import * as eq from '../../packages/core/src';
import { overLu } from '../../packages/core/src/dsp/live-gain/testing/over';
import { stateWith } from '../../packages/core/src/testing/states';
import { hasTestData, testData } from '../support/test-data';

const RATE = 16_000;

it.skipIf(!hasTestData).each(
  Object.entries({
    'Glass Chimes': eq.factoryEq(eq.FACTORY_PRESETS.find(({ name }) => name === 'Glass Chimes')),
    'a low cut': stateWith([{ type: 'lowCut', freqHz: 150, slopeDbOct: 24 }]),
  }),
)('recorded music after half a minute of hum is within 3 LU of bypass, with %s', (_, fields) => {
  const [input] = decodeSong({ path: testData('odd-files/hum-then-music.flac') }, RATE, 1);
  const state = eq.updateMaster({ ...eq.defaultState(), ...fields }, { autoGain: true });
  const engine = eq.createAudioEngine(RATE);
  engine.setListening({ isLive: true, autoGainDb: eq.guessAutoGainDb(state, RATE) });
  engine.setState(state);
  const output = input.slice();
  engine.process([output]);
  const windowsLu = overLu(output, input, RATE);
  expect(Math.max(...windowsLu)).toBeLessThan(3);
  expect(Math.abs(windowsLu.at(-1))).toBeLessThan(1);
});
