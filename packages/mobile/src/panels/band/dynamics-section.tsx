import { DYNAMICS_SOURCES, findBand, updateDynamics, type Dynamics } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { usePlayerParts } from '../../components/player-parts';
import { ToggleRow } from '../../components/toggle-row';
import { setDynamicsEnabled } from '../../stores/eq/dynamics-actions';
import { editEq } from '../../stores/eq/eq-actions';
import { ChoiceRow } from '../parts/choice-row';
import { ValueRow } from '../parts/value-row';
import { BandLevelBar, IdleSidechainWarning, useMeteredBand } from './band-level';
import { useBand, type BandProps } from './band-state';
import { GainChangeMeter } from './gain-change-meter';

const FIELDS = ['thresholdDb', 'ratio', 'attackMs', 'releaseMs', 'rangeDb'] as const;

export function DynamicsSection({ index }: BandProps) {
  const { t } = useTranslation('panels');
  const enabled = useBand(index, (band) => band.dynamics?.enabled) ?? false;
  const source = useBand(index, (band) => band.dynamics?.source) ?? 'self';
  const { SidechainSource } = usePlayerParts();
  useMeteredBand(index);
  const edit = (patch: Partial<Dynamics>) => editEq((state) => updateDynamics(state, index, patch));

  return (
    <>
      <ToggleRow
        label={t('dynamics.title')}
        value={enabled}
        onChange={(on) => setDynamicsEnabled(index, on)}
      />
      {enabled && (
        <>
          <GainChangeMeter index={index} />
          {FIELDS.map((field) => (
            <ValueRow
              key={field}
              field={field}
              marks={field === 'thresholdDb' && <BandLevelBar index={index} />}
              read={(state) => findBand(state, index)?.dynamics?.[field]}
              write={(state, value) => updateDynamics(state, index, { [field]: value })}
            />
          ))}
          <ChoiceRow
            label={t('dynamics.source')}
            options={DYNAMICS_SOURCES}
            value={source}
            nameOf={(each) => t(`dynamics.sources.${each}`)}
            onChange={(next) => edit({ source: next })}
          />
          {source === 'sidechain' && SidechainSource && <SidechainSource />}
          <IdleSidechainWarning index={index} />
        </>
      )}
    </>
  );
}
