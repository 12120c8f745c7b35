import { setBandType, type BandType } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { editEq } from '../../stores/eq-actions';
import { Picker } from '../parts/picker';
import { useBand, type BandProps } from './band-state';
import { TypeGlyph } from './type-glyph';

/** In two columns, with each low type beside its high one. */
const GROUPS = [
  ['harmonic', ['harmonicBell', 'harmonicResonator', 'harmonicShelfLow', 'harmonicShelfHigh']],
  ['classic', ['bell', 'tilt', 'lowShelf', 'highShelf', 'lowCut', 'highCut', 'notch', 'bandPass']],
  ['magic', ['magicLowShelf', 'magicHighShelf']],
] as const;

export function TypePicker({ index, onClose }: BandProps & { onClose: () => void }) {
  const { t } = useTranslation(['panels', 'common']);
  const current = useBand(index, (band) => band.type);
  return (
    <Picker<BandType>
      title={t('band.type')}
      columns={2}
      groups={GROUPS.map(([group, options]) => ({ title: t(`band.groups.${group}`), options }))}
      value={current ?? null}
      nameOf={(type) => t(`common:bandTypes.${type}`)}
      glyphOf={(type, chosen) => <TypeGlyph type={type} chosen={chosen} />}
      onPick={(type) => editEq((state) => setBandType(state, index, type))}
      onClose={onClose}
    />
  );
}
