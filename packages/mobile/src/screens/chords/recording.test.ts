import { addBand } from '@musical-eq/core';
import { showPlayhead } from '../../services/audio/frames';
import { editEq } from '../../stores/eq/eq-actions';
import { undo } from '../../stores/history/history';
import { heardHarmony } from '../../stores/listening/heard-state';
import { press, release, stopPlaying, toggleLatch } from '../../stores/listening/held-notes';
import { useListeningStore } from '../../stores/listening/listening-store';
import { DEMO_TRACK, usePlayerStore } from '../../stores/player/player-store';
import { currentSong, useSongStore } from '../../stores/song/song-store';
import { startRecording, stopRecording, useRecordingStore } from './recording';

const [C, G] = [[0, 4, 7], [7, 11, 2]]; // prettier-ignore
const recorded = () =>
  currentSong().chords.map(({ fromSec, toSec, notes }) => [fromSec, toSec, notes]);

const held = () => useListeningStore.getState().heldNotes;

function holdKeys(notes) {
  for (let note = 0; note < 12; note++) if (!notes.includes(note)) release(`key ${note}`);
  for (const note of notes) press(`key ${note}`, [note]);
}

/** Plays from 0, and holds these notes from these times on. */
function playUntil(endSec, heldFrom = {}) {
  for (let tick = 0; tick <= endSec * 20; tick++) {
    showPlayhead(tick / 20);
    if (heldFrom[tick / 20]) holdKeys(heldFrom[tick / 20]);
  }
}

beforeAll(() => editEq((eq) => addBand(eq, { type: 'harmonicResonator' })));
beforeEach(() => {
  usePlayerStore.setState({ playing: true, track: { ...DEMO_TRACK, durationSec: 8 } });
  useSongStore.setState({ chords: [] });
  stopPlaying();
  startRecording();
});
afterEach(stopRecording);

it('takes keys that land and lift unevenly as one chord, which lasts until the next', () => {
  playUntil(5, { 1: [0], 1.05: C, 2: [4, 7], 2.2: [], 3: G });
  usePlayerStore.setState({ playing: false });
  expect(recorded()).toEqual([[1, 3, C], [3, 5, G]]); // prettier-ignore
  expect(useRecordingStore.getState().isOn).toBe(false);
});

it('does not write over the first pass of a loop with a chord that is still held', () => {
  playUntil(7.9, { 0: C, 4: G });
  playUntil(3);
  stopRecording();
  expect(recorded()).toEqual([[0, 4, C], [4, 8, G]]); // prettier-ignore
});

it('sounds each chord for as long as it is written, and then gives the resonator to the take', () => {
  playUntil(3, { 1: C, 2: [] });
  expect(held()).toEqual(C);
  stopRecording();
  expect(held()).toBeNull();
  holdKeys(G);
  expect(held()).toEqual(G);
  holdKeys([]);
  expect(held()).toBeNull();
});

it('plays the take, and not the chord that was latched last in it', () => {
  toggleLatch();
  playUntil(3, { 1: C });
  stopRecording();
  expect([held(), heardHarmony().chords[0]]).toEqual([null, { atSec: 1, notes: C }]);
});

it('takes back the whole take with an Undo during it', () => {
  playUntil(5, { 1: C, 3: G });
  undo();
  stopRecording();
  expect(recorded()).toEqual([]);
});
