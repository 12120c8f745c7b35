import { gainAmount, setGainAmount } from '@musical-eq/core';
import i18next from 'i18next';
import { editedEq } from '../../stores/eq/eq-actions';
import type { FieldBinding } from '../parts/use-field';

/** Scales the gains of these bands together, from 0 to 200%. */
export const amountBinding = (indices: readonly number[]): FieldBinding => ({
  field: 'noteAmountPct',
  label: i18next.t('gestures:amount'),
  // Core knows an amount by the band's object, and the heard state copies a soloed band.
  read: () => 100 * gainAmount(editedEq(), indices),
  write: (eq, percent) => setGainAmount(eq, indices, percent / 100),
});
