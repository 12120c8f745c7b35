import {
  DYNAMICS_SOURCES,
  findBand,
  isHarmonic,
  movesEachNote,
  updateDynamics,
} from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { usePlayerParts } from '../../components/player-parts';
import { ToggleRow } from '../../components/toggle-row';
import {
  setDynamicsEnabled,
  setDynamicsSource,
  setEachNote,
} from '../../stores/eq/dynamics-actions';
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
  const harmonic = useBand(index, (band) => isHarmonic(band.type));
  const eachNote = useBand(index, movesEachNote) ?? false;
  const { SidechainSource } = usePlayerParts();
  useMeteredBand(index);

  return (
    <>
      <ToggleRow
        label={t('dynamics.title')}
        value={enabled}
        onChange={(on) => setDynamicsEnabled(index, on)}
      />
      {enabled && (
        <>
          {harmonic && (
            <ToggleRow
              label={t('dynamics.eachNote')}
              hint={t(`dynamics.eachNoteHints.${source}`)}
              value={eachNote}
              onChange={(on) => setEachNote(index, on)}
            />
          )}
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
            onChange={(next) => setDynamicsSource(index, next)}
          />
          {source === 'sidechain' && SidechainSource && <SidechainSource />}
          <IdleSidechainWarning index={index} />
        </>
      )}
    </>
  );
}
