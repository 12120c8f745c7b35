import { useEffect, useRef } from 'react';
import type { Contact } from './pressable-props';

const HOLD_MS = 400;

/**
 * Press handlers for a switch that acts on touch-down. After a tap it stays as it is, and after a
 * hold it goes back.
 */
export function useMomentary(on: boolean, set: (on: boolean) => void) {
  const held = useRef<{ sinceMs: number; restore: () => void } | null>(null);
  useEffect(() => () => held.current?.restore(), []);
  return {
    on,
    onPressIn(contact?: Contact) {
      held.current = contact ? { sinceMs: contact.timeMs, restore: () => set(on) } : null;
      set(!on);
    },
    onPressOut(contact?: Contact) {
      const hold = held.current;
      held.current = null;
      if (hold && contact && contact.timeMs - hold.sinceMs >= HOLD_MS) hold.restore();
    },
  };
}
