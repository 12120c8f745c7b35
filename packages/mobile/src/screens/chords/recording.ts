// Record: what the pads play is gathered into a take, which becomes the song's chords when it ends.
import { create } from 'zustand';
import { onPlayhead, playheadSec } from '../../services/audio/frames';
import { onDragsEnd } from '../../services/drags';
import { onLeaving } from '../../services/storage/app-events';
import {
  holdRecorded,
  playedNotes,
  releaseRecorded,
  useHeldNotesStore,
} from '../../stores/listening/held-notes';
import { useExportStore } from '../../stores/player/export-store';
import { play, usePlayerStore } from '../../stores/player/player-store';
import { chooseChords, giveChordsToResonators } from '../../stores/song/chord-actions';
import type { ChordSpan } from '../../stores/song/chord-choices';
import { currentSong } from '../../stores/song/song-store';
import { loadedRecord, setRecord } from '../../stores/stored/song-library';

/** Notes that begin this close together are one chord. */
const TOGETHER_SEC = 0.1;
/** The playhead goes less far than this between two reports, unless it was moved. */
const LONGEST_STEP_SEC = 0.5;

interface RecordingStore {
  isOn: boolean;
  /** Each chord lasts until the next. The last has no end yet. */
  take: ChordSpan[];
}

export const useRecordingStore = create<RecordingStore>(() => ({ isOn: false, take: [] }));

let stops: (() => void)[] = [];

function beginChord(notes: number[]) {
  const { take } = useRecordingStore.getState();
  const last = take.at(-1);
  if (last?.notes.join() === notes.join()) return;
  const fromSec =
    last && playheadSec() - last.fromSec < TOGETHER_SEC ? last.fromSec : playheadSec();
  const ended = last && fromSec > last.fromSec ? [{ ...last, toSec: fromSec }] : [];
  useRecordingStore.setState({
    take: [...take.slice(0, -1), ...ended, { fromSec, toSec: Infinity, notes }],
  });
  holdRecorded(notes);
}

/** Stores the take, as one undo step. */
function endTake(endSec = playheadSec()) {
  const { take } = useRecordingStore.getState();
  if (take.length === 0) return;
  useRecordingStore.setState({ take: [] });
  chooseChords(take.map((span) => ({ ...span, toSec: Math.min(span.toSec, endSec) })));
  releaseRecorded();
}

/** A loop or a seek ends the take, so the next pass writes nothing until a pad is played. */
function endTakeAtJump(nowSec: number, beforeSec: number) {
  const isStepTo = (sec: number) => sec >= beforeSec && sec < beforeSec + LONGEST_STEP_SEC;
  if (isStepTo(nowSec)) return;
  const { durationSec } = usePlayerStore.getState().track;
  const ends = [currentSong().loopRegion?.endSec ?? durationSec, durationSec];
  endTake(ends.find(isStepTo) ?? beforeSec);
}

/** The app may be ended once it is left, and autosave may already have run. */
function saveTakeNow() {
  endTake();
  const record = loadedRecord(currentSong().id);
  if (record) void setRecord(record).saveNow();
}

export function stopRecording() {
  endTake();
  for (const stop of stops.splice(0)) stop();
  useRecordingStore.setState({ isOn: false });
}

/** Plays the song. So that resonators play the take back, they follow chords and attacks strike them. */
export function startRecording() {
  giveChordsToResonators({ keepAttacks: false });
  if (!usePlayerStore.getState().playing) play();
  useRecordingStore.setState({ isOn: true });

  function hear(notes: readonly number[], before: readonly number[]) {
    if (notes.some((note) => !before.includes(note))) beginChord([...notes]);
  }
  hear(playedNotes(useHeldNotesStore.getState()), []);
  stops = [
    useHeldNotesStore.subscribe((now, before) => hear(playedNotes(now), playedNotes(before))),
    onPlayhead(endTakeAtJump),
    onDragsEnd(() => endTake()),
    onLeaving(saveTakeNow),
    usePlayerStore.subscribe(({ playing, playOnceOpen, live, opening }) => {
      if (!(playing || playOnceOpen) || live || opening.main !== null) stopRecording();
    }),
    useExportStore.subscribe(({ percent }) => percent !== null && stopRecording()),
  ];
}
