import { clampTo, type Range } from '../math';
import { LIMITS } from './limits';

const RANGES: Partial<Record<string, Range>> = LIMITS;

/**
 * Copies `target` with the patch's fields, each number held within its limits.
 * When nothing changes it returns `target` itself, so that no undo step or render follows.
 */
export function applyPatch<T extends object>(target: T, patch: Partial<NoInfer<T>>): T {
  let result = target;
  for (const [field, given] of Object.entries(patch)) {
    if (given === undefined || Number.isNaN(given)) continue;
    const range = RANGES[field];
    const value: unknown = range && typeof given === 'number' ? clampTo(given, range) : given;
    if (value !== target[field as keyof T]) result = { ...result, [field]: value };
  }
  return result;
}
