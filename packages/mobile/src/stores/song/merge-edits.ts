import { dequal } from 'dequal/lite';
import { mergeChanges, type MergeRules, type Versions } from '../../services/storage/merge';
import type { ChordSpan } from './chord-choices';

const notesAt = (spans: ChordSpan[], atSec: number) =>
  spans.find(({ fromSec, toSec }) => fromSec <= atSec && atSec < toSec)?.notes;

/** Whether two spans of the same chord meet at this time. */
const isSplitAt = (spans: ChordSpan[], atSec: number) =>
  spans.some(({ toSec, notes }) => toSec === atSec && dequal(notes, notesAt(spans, atSec)));

/** Merges chords by time, not span by span, since a new choice cuts up the spans under it. */
function mergeChords({ base, ours, theirs }: Versions<ChordSpan[]>): ChordSpan[] {
  const merge = <T>(read: (spans: ChordSpan[], atSec: number) => T, atSec: number) =>
    read(dequal(read(ours, atSec), read(base, atSec)) ? theirs : ours, atSec);
  const ends = [...base, ...ours, ...theirs].flatMap(({ fromSec, toSec }) => [fromSec, toSec]);
  const times = [...new Set(ends)].sort((a, b) => a - b);

  const spans: ChordSpan[] = [];
  times.slice(1).forEach((toSec, i) => {
    const fromSec = times[i];
    const notes = merge(notesAt, fromSec);
    const last = spans.at(-1);
    const continues = last?.toSec === fromSec && dequal(last.notes, notes);
    if (continues && !merge(isSplitAt, fromSec)) last.toSec = toSec;
    else if (notes) spans.push({ fromSec, toSec, notes });
  });
  return spans;
}

const RULES: MergeRules = {
  whole: ['origin', 'file', 'key', 'inherited', 'loopRegion', 'secondTrack', 'shelvedKeys'],
  lists: { bands: 'index', slots: 'slot', timeline: 'atSec' },
  custom: { chords: mergeChords },
};

/** Joins two sets of edits to a song and its EQ: those of two tabs, or an undo and later edits. */
export const mergeEdits = <T>(versions: Versions<T>) => mergeChanges(versions, RULES);
