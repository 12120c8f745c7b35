import type { Scale } from '../state/types';
import { pitchClassOf } from './pitch';
import { baseScaleType, buildScale } from './scales';

/**
 * The key's place on the DJ's wheel of fifths, such as "9B" for G major and "9A" for E minor. A
 * mode or a chord counts as major or minor by its third, and has no code if that doesn't tell.
 */
export function wheelCode(scale: Scale): string | null {
  const { notes } = buildScale(0, baseScaleType(scale));
  const isMinor = notes[3];
  if (isMinor === notes[4]) return null;
  const majorRoot = scale.root + (isMinor ? 3 : 0);
  return `${pitchClassOf(7 * (majorRoot + 1)) + 1}${isMinor ? 'A' : 'B'}`;
}
