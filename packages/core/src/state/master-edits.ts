import { applyPatch } from './patch';
import type { Limiter, MasterSettings, PluginState } from './types';

export const updateMaster = (state: PluginState, patch: Partial<MasterSettings>): PluginState =>
  applyPatch(state, { master: applyPatch(state.master, patch) });

export const updateLimiter = (
  state: PluginState,
  which: 'inLimiter' | 'outLimiter',
  patch: Partial<Limiter>,
): PluginState => updateMaster(state, { [which]: applyPatch(state.master[which], patch) });

export const setBypass = (state: PluginState, bypass: boolean): PluginState =>
  applyPatch(state, { bypass });
