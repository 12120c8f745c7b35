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

/** A drag asks on every frame, and a translation takes longer than the rest of the readout. */
const roleTexts = new Map<string, string>();

/** "5th · in key", or "out of key". */
export function roleText({ role, degree }: PitchInKey): string {
  const id = `${i18next.language} ${role} ${degree}`;
  let text = roleTexts.get(id);
  if (!text) {
    const degrees = i18next.t('graph:degrees', { returnObjects: true });
    text = i18next.t(`graph:roles.${role}`, { degree: degrees[degree - 1] });
    roleTexts.set(id, text);
  }
  return text;
}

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
