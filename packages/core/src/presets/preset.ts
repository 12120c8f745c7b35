import { dequal } from 'dequal/lite';
import type { Eq, PluginState } from '../state';

export interface Preset {
  id: string;
  name: string;
  category: string;
  factory: boolean;
  /** ISO 8601. */
  createdAt: string;
  updatedAt: string;
  state: PluginState;
}

export const USER_CATEGORY = 'User';

export function createPreset(name: string, state: PluginState, now = new Date()): Preset {
  const createdAt = now.toISOString();
  const id = `user-${now.getTime().toString(36)}-${Math.random().toString(36).slice(2)}`;
  const category = USER_CATEGORY;
  return { id, name, category, factory: false, createdAt, updatedAt: createdAt, state };
}

/** An absent `autoGain` means off. */
const masterOf = ({ master }: Eq) => ({ ...master, autoGain: master.autoGain ?? false });

export const sameEq = (a: Eq, b: Eq): boolean =>
  dequal(a.bands, b.bands) && dequal(masterOf(a), masterOf(b));
