import type { ScaleSlot } from '@musical-eq/core';
import { keyName } from '../../locales/key-name';

/** "Chorus, A major", or the key alone. */
export const slotName = ({ label, scale }: ScaleSlot): string =>
  label ? `${label}, ${keyName(scale)}` : keyName(scale);
