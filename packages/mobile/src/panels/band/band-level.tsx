// What the dynamics section shows of the level that a band's threshold is compared with.
import { findBand, LIMITS, movesEachNote } from '@musical-eq/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MeterFill } from '../../components/meters/meter-parts';
import { Pill } from '../../components/pill';
import { hasStayedUnder } from '../../services/audio/meter-model';
import { fitThreshold } from '../../stores/eq/dynamics-actions';
import { heardState } from '../../stores/listening/heard-state';
import { changeListening } from '../../stores/listening/listening-store';
import { useMeterStore } from '../../stores/listening/meter-store';
import { Warning } from '../parts/warning';
import { useBand, type BandProps } from './band-state';

/** Has the engine measure this band, for as long as the caller is on screen. */
export function useMeteredBand(index: number) {
  useEffect(() => {
    changeListening({ meteredBand: index });
    return () => changeListening({ meteredBand: null });
  }, [index]);
}

const { min, max } = LIMITS.thresholdDb;

/** The present level, as a bar under the threshold's track and on its scale. */
export function BandLevelBar({ index }: BandProps) {
  const level = useBand(index, movesEachNote) ? 'notePeak' : 'peak';
  return (
    <View
      testID="band-level"
      className="absolute -bottom-0.5 h-1 w-full overflow-hidden rounded-full"
    >
      <MeterFill
        read={({ band }) => (band?.index === index ? (band[level].barDb - min) / (max - min) : 0)}
      />
    </View>
  );
}

/** Whether a band's sidechain has stayed under a level: by default, under the band's threshold. */
const useIdleSidechain = (index: number, levelDb?: number) =>
  useMeterStore(({ band: meter }) => {
    const band = findBand(heardState(), index);
    if (!band?.dynamics || meter?.index !== index || !meter.isSidechain) return false;
    return hasStayedUnder(meter, levelDb ?? band.dynamics.thresholdDb, movesEachNote(band));
  });

export function IdleSidechainWarning({ index }: BandProps) {
  const { t } = useTranslation(['meters', 'panels']);
  const isIdle = useIdleSidechain(index);
  const isOutOfReach = useIdleSidechain(index, min);
  if (!isIdle) return null;
  return (
    <>
      <Warning>{t('idleSidechain')}</Warning>
      {!isOutOfReach && (
        <Pill
          className="self-start"
          label={t('panels:dynamics.fitThreshold')}
          onPress={() => fitThreshold(index)}
        />
      )}
    </>
  );
}
