import {
  describePitch,
  formatDb,
  heightDb,
  midiToHz,
  pitchClassName,
  type Band,
  type Grip,
  type Scale,
} from '@musical-eq/core';
import i18next from 'i18next';
import { pitchText, roleText, valueTexts } from '../bands/band-text';

/** What the readout says of the thing under a finger. `role` follows the title, in the key's terms. */
export function gripTexts({ kind, tooth }: Grip, band: Band, scale: Scale) {
  const { t } = i18next;
  if (kind === 'outOfKey' || kind === 'range') {
    const [title, values] =
      kind === 'range'
        ? [t('gestures:dynamicRange'), formatDb(heightDb(band, 'range') - heightDb(band))]
        : [t('graph:outOfKeyGain'), valueTexts(band, kind).join(' · ')];
    return { title, role: '', outside: false, values };
  }
  const pitch = describePitch(tooth ? midiToHz(tooth.midi, scale.tuningA4Hz) : band.freqHz, scale);
  const inKeyTerms = { role: roleText(pitch), outside: pitch.role === 'outOfKey' };
  if (!tooth) {
    return { ...inKeyTerms, title: pitchText(pitch), values: valueTexts(band, 'node').join(' · ') };
  }
  const degree = t('graph:degrees', { returnObjects: true })[pitch.degree - 1];
  return {
    ...inKeyTerms,
    role: inKeyTerms.outside ? `${degree} · ${roleText(pitch)}` : inKeyTerms.role,
    title: t('gestures:everyNote', { note: pitchClassName(tooth.midi, scale) }),
    values: t('gestures:amountHere', {
      percent: Math.round(100 * tooth.amount),
      db: formatDb(tooth.gainDb),
    }),
  };
}
