import type { LoopRegion } from '@musical-eq/audio/messages';
import { create } from 'zustand';
import type { FileIdentity } from '../../services/files/types';
import type { ChordSpan } from './chord-choices';
import { NO_KEY_CHOICES, type KeyChoices } from './key-choices';

/**
 * What the user has chosen for a song, apart from its EQ. To add a choice, give it a default in
 * `NO_CHOICES` and a schema in song-record.ts. `editSong` then makes it undoable and stores it.
 */
export interface SongChoices extends KeyChoices {
  /** In order of time. */
  chords: ChordSpan[];
  loop: boolean;
  /** Null loops the whole track. */
  loopRegion: LoopRegion | null;
  /** The file that plays in step with the song, as its sidechain. */
  secondTrack: Required<FileIdentity> | null;
  /** The keys and chords detected in the second track take the place of the song's own. */
  usesSecondHarmony: boolean;
  /** The keys that were chosen before the second track's took their place. */
  shelvedKeys: Omit<KeyChoices, 'inherited'> | null;
}

export interface Song extends SongChoices {
  /** The hash of its audio, `DEMO_ID` or `LIVE_ID`. */
  id: string;
  /** The file that it was last opened from. Null for the demo loop and live input. */
  file: FileIdentity | null;
}

export const DEMO_ID = 'demo';
export const LIVE_ID = 'live';

export const NO_CHOICES: SongChoices = {
  ...NO_KEY_CHOICES,
  chords: [],
  loop: true,
  loopRegion: null,
  secondTrack: null,
  usesSecondHarmony: false,
  shelvedKeys: null,
};

export const newSong = (id: string, fields?: Partial<Song>): Song => ({
  id,
  file: null,
  ...NO_CHOICES,
  ...fields,
});

/** The open song. Change it with `editSong`, and read what it plays from song-harmony.ts. */
export const useSongStore = create<Song>(() => newSong(DEMO_ID));

export const currentSong = () => useSongStore.getState();
