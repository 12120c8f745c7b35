import { defaultBand, defaultState, findBand, setBandType, updateDynamics } from '@musical-eq/core';
import { receive } from '../services/audio/link';
import { hasStayedUnder } from '../services/audio/meter-model';
import {
  fitThreshold,
  setDynamicsEnabled,
  setDynamicsSource,
  setEachNote,
} from '../stores/eq/dynamics-actions';
import { editEq } from '../stores/eq/eq-actions';
import { heardState } from '../stores/listening/heard-state';
import { undo } from '../stores/history/history';
import { useMeterStore } from '../stores/listening/meter-store';
import { changeSettings } from '../stores/settings/settings-store';
import { feedMeters } from './meter-feed';

const FRAME_MS = 25;
const shown = () => useMeterStore.getState();
const peak = () => shown().output.peaks[1];
let stops;

/** Frames of a steady level. */
function frames(count, db, more = {}) {
  const levels = { peakDb: [db, db], rmsDb: [db - 3, db - 3], clipped: db > 0 };
  const limitingDb = { input: 0, output: 0 };
  const meters = { input: levels, output: levels, gainChangeDb: [], limitingDb, ...more };
  for (let i = 0; i < count; i++) {
    jest.advanceTimersByTime(FRAME_MS);
    receive({ type: 'frame', positionSec: 0, meters }, jest.fn());
  }
}

const bandAt = (peakDb, index = 0, isSidechain = false) => ({
  bandLevel: { index, peakDb, isSidechain },
});

beforeEach(() => {
  jest.useFakeTimers();
  changeSettings({ meterRelease: 'medium' });
  useMeterStore.setState(useMeterStore.getInitialState());
  receive({ type: 'ready', sampleRate: 48_000 }, jest.fn());
  stops = feedMeters();
});
afterEach(() => stops.forEach((stop) => stop()));

it.each([
  ['fast', 40],
  ['medium', 20],
  ['slow', 8],
])('a peak shows at once, and on %s falls %d dB a second', (meterRelease, fallDb) => {
  changeSettings({ meterRelease });
  frames(1, -3);
  expect(peak().barDb).toBe(-3);
  frames(40, -50);
  expect(peak().barDb).toBeCloseTo(-3 - fallDb);
});

it('a peak’s number holds for a second, and then comes down to a steady tone', () => {
  frames(10, -1);
  frames(10, 6);
  frames(25, -1);
  expect(peak()).toMatchObject({ barDb: -1, heldDb: 6 });
  frames(10, -1);
  expect(peak().heldDb).toBe(-1);
  expect(shown().clipped).toEqual({ input: true, output: true });
});

it('every meter comes to rest when frames end, on one timer that then stops', () => {
  changeSettings({ meterRelease: 'slow' });
  frames(80, -12, { gainChangeDb: [-4], limitingDb: { input: 40, output: 3 }, ...bandAt(-20) });
  expect(shown().output.limiting.heldDb).toBe(3);
  expect(jest.getTimerCount()).toBe(1);
  jest.advanceTimersByTime(8500);
  expect(jest.getTimerCount()).toBe(0);
  const resting = { rmsDb: [-60, -60], limiting: { heldDb: 0 }, peaks: [{ barDb: -60 }, {}] };
  expect(shown()).toMatchObject({ input: resting, output: resting, gainChangeDb: [] });
});

it('a band counts as idle only after seconds of sound, and not once it has been reached', () => {
  const isIdle = () => hasStayedUnder(shown().band, -24);
  frames(200, -120, bandAt(-120, 0, true));
  frames(40, -6, bandAt(-50, 0, true));
  expect(isIdle()).toBe(false);
  frames(80, -6, bandAt(-50, 0, true));
  expect(isIdle()).toBe(true);
  frames(1, -6, bandAt(-20, 0, true));
  expect(isIdle()).toBe(false);
});

describe('turning dynamics on', () => {
  const dynamics = () => findBand(heardState(), 0).dynamics;
  beforeEach(() => editEq(() => ({ master: defaultState().master, bands: [defaultBand(0)] })));

  it('sets the threshold 6 dB under the loud moments, in the same undo step', () => {
    frames(60, -6, bandAt(-52));
    frames(20, -6, bandAt(-41));
    frames(1, -6, bandAt(-10));
    setDynamicsEnabled(0, true);
    expect(dynamics()).toMatchObject({ enabled: true, thresholdDb: -47 });
    undo();
    expect(dynamics()).toBeNull();
  });

  it('fits it to the loudest note for Each note, then to the sidechain’s, and back', () => {
    const hear = (levels) => frames(20, -6, { bandLevel: { index: 0, ...levels } });
    editEq((eq) => setBandType(eq, 0, 'harmonicBell'));
    hear({ peakDb: -8, notePeakDb: -20, isSidechain: false });
    setDynamicsEnabled(0, true);
    setEachNote(0, true);
    expect(dynamics()).toMatchObject({ eachNote: true, thresholdDb: -29 });
    setDynamicsSource(0, 'sidechain');
    hear({ peakDb: -30, notePeakDb: -35, isSidechain: true });
    fitThreshold(0);
    expect(dynamics().thresholdDb).toBe(-44);
    setEachNote(0, false);
    expect(dynamics().thresholdDb).toBe(-36);
  });

  it('keeps a threshold that the band already has', () => {
    editEq((eq) => updateDynamics(eq, 0, { enabled: false, thresholdDb: -9 }));
    frames(20, -6, bandAt(-41));
    setDynamicsEnabled(0, true);
    expect(dynamics()).toMatchObject({ enabled: true, thresholdDb: -9 });
  });

  it.each([
    ['a level near the floor gives the lowest threshold', bandAt(-58), -60],
    ['an empty region gives the default', bandAt(-100), -24],
    ['another band’s level is not used', bandAt(-41, 3), -24],
  ])('%s', (_, reading, thresholdDb) => {
    frames(20, -6, reading);
    setDynamicsEnabled(0, true);
    expect(dynamics().thresholdDb).toBe(thresholdDb);
  });
});
