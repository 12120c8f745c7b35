// The choices that switch a song between its own harmony and its second track's.
import { hasChosenKeys } from './key-choices';
import { withoutChosenKeys } from './song-actions';
import { currentSong, type SongChoices } from './song-store';

/** Shelves the chosen keys, which would hide the second track's. */
export function withSecondHarmony(): Partial<SongChoices> {
  const { slots, activeSlot, timeline, usesSecondHarmony } = currentSong();
  if (usesSecondHarmony) return {};
  const shelvedKeys = { slots, activeSlot, timeline };
  return { usesSecondHarmony: true, shelvedKeys, ...withoutChosenKeys() };
}

/** Brings the shelved keys back, unless others were chosen since. Labels and note amounts stay. */
export function withOwnHarmony(): Partial<SongChoices> {
  const { shelvedKeys, slots } = currentSong();
  const own = { usesSecondHarmony: false, shelvedKeys: null };
  if (!shelvedKeys || hasChosenKeys(currentSong())) return own;
  const restored = slots.map((choice, slot) => ({ ...shelvedKeys.slots[slot], ...choice }));
  return { ...own, ...shelvedKeys, slots: restored };
}
