import type { Eq } from './compose';
import { applyPatch } from './patch';
import type { Limiter, MasterSettings } from './types';

export function updateMaster<S extends Eq>(eq: S, patch: Partial<MasterSettings>): S {
  const master = applyPatch(eq.master, patch);
  return master === eq.master ? eq : { ...eq, master };
}

export const updateLimiter = <S extends Eq>(
  eq: S,
  which: 'inLimiter' | 'outLimiter',
  patch: Partial<Limiter>,
): S => updateMaster(eq, { [which]: applyPatch(eq.master[which], patch) });
