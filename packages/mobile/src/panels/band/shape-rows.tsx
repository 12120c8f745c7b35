import { findBand, followsChords, isHarmonic, shapeFields, SLOPES } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useHeard, useScale } from '../../stores/listening/heard-state';
import { ChoiceRow } from '../parts/choice-row';
import { ValueRow } from '../parts/value-row';
import { Warning } from '../parts/warning';
import { bindBand, editBands, nearestNote, useBand, type BandProps } from './band-state';
import { FollowsRow, KeepRow } from './harmonic-rows';

/** The frequency, and every other field that acts on this type. */
export function ShapeRows({ index }: BandProps) {
  const { t } = useTranslation(['common', 'panels']);
  const scale = useScale();
  const harmonic = useBand(index, ({ type }) => isHarmonic(type));
  const inKeyLabel = useBand(index, followsChords) ? t('panels:harmonic.chordGain') : undefined;
  const fields = useHeard(
    useShallow((state) => {
      const band = findBand(state, index);
      return band ? shapeFields(band) : [];
    }),
  );

  return (
    <>
      {harmonic && !scale.notes.includes(true) && <Warning>{t('emptyScale')}</Warning>}
      {harmonic && <FollowsRow index={index} />}
      <ValueRow {...bindBand(index, 'freqHz')} remark={(freqHz) => nearestNote(freqHz, scale)} />
      {fields.map((field) =>
        field === 'slopeDbOct' ? (
          <SlopeRow key={field} index={index} />
        ) : (
          <ValueRow
            key={field}
            {...bindBand(index, field)}
            label={field === 'inKeyGainDb' ? inKeyLabel : undefined}
          />
        ),
      )}
      {harmonic && <KeepRow index={index} field="keepAttacks" />}
      {harmonic && <KeepRow index={index} field="keepTone" />}
    </>
  );
}

function SlopeRow({ index }: BandProps) {
  const { t } = useTranslation('panels');
  return (
    <ChoiceRow
      label={t('band.slopeChoice')}
      options={SLOPES}
      value={useBand(index, (band) => band.slopeDbOct) ?? SLOPES[0]}
      nameOf={String}
      onChange={(slopeDbOct) => editBands([index], { slopeDbOct })}
    />
  );
}
