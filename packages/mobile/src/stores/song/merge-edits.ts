import { mergeChanges, type MergeRules, type Versions } from '../../services/storage/merge';

const RULES: MergeRules = {
  whole: ['origin', 'file', 'key', 'inherited', 'loopRegion', 'secondTrack'],
  lists: { bands: 'index', slots: 'slot', timeline: 'atSec', chords: 'fromSec' },
};

/** Joins two sets of edits to a song and its EQ: those of two tabs, or an undo and later edits. */
export const mergeEdits = <T>(versions: Versions<T>) => mergeChanges(versions, RULES);
