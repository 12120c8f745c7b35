import '../../locales/i18n';
import fc from 'fast-check';
import { showPlayhead } from '../../services/audio/frames';
import { heardSlot } from '../listening/heard-state';
import { undo } from '../history/history';
import { useNoticeStore } from '../view/notice-store';
import { DEMO_TRACK, usePlayerStore } from '../player/player-store';
import { pickSlot } from './song-actions';
import { songHarmony } from './song-harmony';
import { newSong, useSongStore } from './song-store';
import { addChange, moveChange } from './timeline-actions';

jest.useFakeTimers();

const changes = () => songHarmony().timeline;

function begin() {
  usePlayerStore.setState({ track: { ...DEMO_TRACK, durationSec: 60 } });
  useSongStore.setState(newSong('1 song.wav'));
}

function addAt(atSec, slot) {
  showPlayhead(atSec);
  pickSlot(slot);
  addChange();
}

beforeEach(begin);

it('adds only the change that was asked for, as an undo step', () => {
  [0, 1, 2].forEach(pickSlot);
  addAt(10, 1);
  expect([changes(), heardSlot()]).toEqual([[{ atSec: 10, slot: 1 }], 1]);
  undo();
  expect(changes()).toEqual([]);
});

it('holds a moved change on the track, and off the time of another', () => {
  addAt(10, 1);
  addAt(20, 2);
  expect(moveChange(10, 20)).toBe(10);
  expect(useNoticeStore.getState().notices[0].text).toMatch(/already a change at 0:20/);
  expect(moveChange(10, 99)).toBe(60);
  expect(changes()).toEqual([
    { atSec: 20, slot: 2 },
    { atSec: 60, slot: 1 },
  ]);
});

it('a new change acts at the playhead, and the list stays in order with one change a time', () => {
  const atSec = fc.integer({ min: 0, max: 420 }).map((step) => step / 7);
  const holds = (additions) => {
    begin();
    for (const [time, slot, moveTo] of additions) {
      addAt(time, slot);
      expect(heardSlot()).toBe(slot);
      const count = changes().length;
      moveChange(changes()[0].atSec, moveTo);
      expect(changes()).toHaveLength(count);
    }
    const times = changes().map((change) => change.atSec);
    expect(times).toEqual([...new Set(times)].sort((a, b) => a - b));
  };
  fc.assert(fc.property(fc.array(fc.tuple(atSec, fc.nat(7), atSec)), holds), { seed: 440 });
});
