import {
  formatDb,
  formatHz,
  formatQ,
  formatSigned,
  formatValue,
  gainField,
  isCut,
  shapeFields,
  widthField,
  type Band,
  type HandleKind,
  type PitchInKey,
} from '@musical-eq/core';
import i18next from 'i18next';

/** "E5", or "E5 +12¢". */
export const pitchText = ({ name, cents }: PitchInKey): string =>
  cents === 0 ? name : `${name} ${formatSigned(cents)}¢`;

/** "5th · in key", or "out of key". */
export function roleText({ role, degree }: PitchInKey): string {
  if (role !== 'inKey') return i18next.t(`graph:roles.${role}`);
  return i18next.t('graph:roles.inKey', { degree: ordinal(degree) });
}

const ordinal = (degree: number) => i18next.t('graph:degrees', { returnObjects: true })[degree - 1];

/** The frequency, and whichever of gain, slope and Q the handle's gestures change. */
export function valueTexts(band: Band, kind: HandleKind): string[] {
  const gain = kind === 'outOfKey' ? 'outKeyGainDb' : gainField(band.type);
  const texts = [formatHz(band.freqHz)];
  if (gain) texts.push(formatDb(band[gain]));
  if (widthField(band) === 'slopeDbOct') texts.push(formatValue(band.slopeDbOct, 'slope'));
  if (widthField(band) === 'q' || (isCut(band.type) && shapeFields(band).includes('q'))) {
    texts.push(`Q ${formatQ(band.q)}`);
  }
  return texts;
}
