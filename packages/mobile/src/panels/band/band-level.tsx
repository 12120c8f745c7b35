// What the dynamics section shows of the level that a band's threshold is compared with.
import { findBand, LIMITS } from '@musical-eq/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MeterFill } from '../../components/meters/meter-parts';
import { hasStayedUnder } from '../../services/audio/meter-model';
import { heardState } from '../../stores/listening/heard-state';
import { changeListening } from '../../stores/listening/listening-store';
import { useMeterStore } from '../../stores/listening/meter-store';
import { Warning } from '../parts/warning';
import type { BandProps } from './band-state';

/** Has the engine measure this band, for as long as the caller is on screen. */
export function useMeteredBand(index: number) {
  useEffect(() => {
    changeListening({ meteredBand: index });
    return () => changeListening({ meteredBand: null });
  }, [index]);
}

const { min, max } = LIMITS.thresholdDb;

/** The live level, as a bar under the threshold's track and on its scale. */
export function BandLevelBar({ index }: BandProps) {
  return (
    <View
      testID="band-level"
      className="absolute -bottom-0.5 h-1 w-full overflow-hidden rounded-full"
    >
      <MeterFill
        read={({ band }) => (band?.index === index ? (band.peak.barDb - min) / (max - min) : 0)}
      />
    </View>
  );
}

export function IdleSidechainWarning({ index }: BandProps) {
  const { t } = useTranslation('meters');
  const isIdle = useMeterStore(({ band }) => {
    const thresholdDb = findBand(heardState(), index)?.dynamics?.thresholdDb ?? min;
    return band?.index === index && band.isSidechain && hasStayedUnder(band, thresholdDb);
  });
  return isIdle ? <Warning>{t('idleSidechain')}</Warning> : null;
}
