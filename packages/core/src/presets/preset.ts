import { dequal } from 'dequal/lite';
import type { PluginState } from '../state';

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

/**
 * Whether a state has been edited since it was `origin`. Bypass and a change of slot are ways to
 * listen, not edits, and neither is a change of key in a preset that follows the key.
 */
export const isEdited = (state: PluginState, origin: PluginState, followsKey: boolean): boolean =>
  !dequal(state.bands, origin.bands) ||
  !dequal(state.master, origin.master) ||
  (!followsKey && !dequal(state.scaleSlots, origin.scaleSlots));
