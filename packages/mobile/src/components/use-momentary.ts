import { useEffect, useRef } from 'react';
import type { Contact } from './pressable-props';

const HOLD_MS = 400;

/**
 * Press handlers for a switch that acts on touch-down. After a tap it stays as it is, and after a
 * hold it goes back.
 */
export function useMomentary(on: boolean, set: (on: boolean, isHeld: boolean) => void) {
  const held = useRef<{ sinceMs: number; end: (goesBack: boolean) => void } | null>(null);
  useEffect(() => () => held.current?.end(true), []);
  return {
    on,
    onPressIn(contact?: Contact) {
      const end = (goesBack: boolean) => set(goesBack ? on : !on, false);
      held.current = contact ? { sinceMs: contact.timeMs, end } : null;
      set(!on, held.current !== null);
    },
    onPressOut(contact?: Contact) {
      const hold = held.current;
      held.current = null;
      hold?.end(contact !== undefined && contact.timeMs - hold.sinceMs >= HOLD_MS);
    },
  };
}
