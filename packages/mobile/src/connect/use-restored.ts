import { useEffect, useState } from 'react';
import { keepPresets } from '../stores/presets/preset-store';
import { restoreAndAutosave } from './restore';

let restoring: Promise<void> | undefined;

/** Starts autosave, and turns true once the stores hold what the first screen shows. */
export function useRestored(): boolean {
  const [restored, setRestored] = useState(false);
  useEffect(() => void (restoring ??= restoreAndAutosave()).then(() => setRestored(true)), []);
  // Hundreds of presets take a moment to check, so they wait for the first screen.
  useEffect(() => {
    if (restored) setTimeout(keepPresets);
  }, [restored]);
  return restored;
}
