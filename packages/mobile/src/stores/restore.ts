import { useEffect, useState } from 'react';
import { keepPresets } from './preset-store';
import { keepSettings } from './settings-store';
import { keepSongScales } from './song-scales';
import { keepComparison, keepState } from './stored-eq';
import { keepTimelines } from './stored-timelines';

let restoring: Promise<unknown> | undefined;

const restore = () =>
  Promise.all(
    [keepState(), keepComparison(), keepSettings(), keepTimelines()].map(
      ({ restored }) => restored,
    ),
  ).then(keepSongScales);

/** Starts autosave, and turns true once the stores hold what the first screen shows. */
export function useRestored(): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => void (restoring ??= restore()).then(() => setRestored(true)), []);
  // Hundreds of presets take a moment to check, so they wait for the first screen.
  useEffect(() => {
    if (restored) setTimeout(keepPresets);
  }, [restored]);
  return restored;
}
