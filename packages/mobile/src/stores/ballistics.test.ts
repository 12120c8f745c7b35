import { changeSettings } from './settings-store';
import { onLevel } from './ballistics';
import { receive } from '../services/audio/link';

let shown;
let stop;

function follow(kind, meterRelease) {
  jest.useFakeTimers();
  changeSettings({ meterRelease });
  receive({ type: 'ready', sampleRate: 48_000 }, jest.fn());
  shown = [];
  stop = onLevel('output', 1, kind, (levelDb) => shown.push(levelDb));
}

function frames(count, db) {
  const output = { peakDb: [0, db], rmsDb: [0, db] };
  for (let i = 0; i < count; i++) {
    jest.advanceTimersByTime(25);
    receive({ type: 'frame', positionSec: 0, meters: { output } }, jest.fn());
  }
}

afterEach(() => stop());

it.each([
  ['fast', 40],
  ['medium', 20],
  ['slow', 8],
])('a peak shows at once, and on %s falls %d dB a second', (release, fallDb) => {
  follow('peakDb', release);
  frames(1, -3);
  expect(shown).toEqual([-3]);
  frames(40, -120);
  expect(shown.at(-1)).toBeCloseTo(-3 - fallDb);
});

it.each(['peakDb', 'rmsDb'])('a steady %s stands still, and empties when frames end', (kind) => {
  follow(kind, 'slow');
  frames(80, -12);
  expect(shown).toEqual([-12]);
  jest.advanceTimersByTime(7000);
  expect([shown.at(-1), jest.getTimerCount()]).toEqual([-60, 0]);
});
