import { BAND_TYPES, isHarmonic, setBandType, type BandType } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { editEq } from '../../stores/eq-store';
import { Picker } from '../parts/picker';
import { useBand, type BandProps } from './band-state';
import { TypeGlyph } from './type-glyph';

const GROUPS = ['harmonic', 'classic', 'magic'] as const;

function groupOf(type: BandType): (typeof GROUPS)[number] {
  if (isHarmonic(type)) return 'harmonic';
  return type.startsWith('magic') ? 'magic' : 'classic';
}

export function TypePicker({ index, onClose }: BandProps & { onClose: () => void }) {
  const { t } = useTranslation(['panels', 'common']);
  const current = useBand(index, (band) => band.type);
  return (
    <Picker
      title={t('band.type')}
      columns={2}
      groups={GROUPS.map((group) => ({
        title: t(`band.groups.${group}`),
        options: BAND_TYPES.filter((type) => groupOf(type) === group),
      }))}
      value={current ?? null}
      nameOf={(type) => t(`common:bandTypes.${type}`)}
      glyphOf={(type, chosen) => <TypeGlyph type={type} chosen={chosen} />}
      onPick={(type) => editEq((state) => setBandType(state, index, type))}
      onClose={onClose}
    />
  );
}
