import type { ScaleSlot } from '@musical-eq/core';
import { keyName } from '../../locales/key-name';

/** A slot without a label of its own goes by its key. */
export const slotName = ({ label, scale }: ScaleSlot): string => label || keyName(scale);
