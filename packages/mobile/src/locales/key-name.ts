import { baseScaleType, pitchClassName, scaleTypeOf, type Scale } from '@musical-eq/core';
import i18next from 'i18next';

/** "B♭ major", or "A minor, edited". */
export const keyName = (scale: Scale): string =>
  i18next.t(scaleTypeOf(scale) ? 'keyName' : 'editedKeyName', {
    root: pitchClassName(scale.root, scale),
    scale: i18next.t(`scales.${baseScaleType(scale)}`),
  });
