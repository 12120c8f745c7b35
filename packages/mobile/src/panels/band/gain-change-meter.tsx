import { findBand, formatDb } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { FROM_RIGHT, MeterFill, MeterNumber } from '../../components/meters/meter-parts';
import { heardState } from '../../stores/listening/heard-state';
import type { ShownMeters } from '../../stores/listening/meter-store';
import type { BandProps } from './band-state';

/** Reduction grows to the left of the middle and expansion to the right, each up to the range. */
export function GainChangeMeter({ index }: BandProps) {
  const { t } = useTranslation('panels');
  const changeDb = ({ gainChangeDb }: ShownMeters) => gainChangeDb[index] ?? 0;
  const share = (meters: ShownMeters) =>
    changeDb(meters) / (findBand(heardState(), index)?.dynamics?.rangeDb || Infinity);

  return (
    <View role="group" aria-label={t('dynamics.change')} className="gap-1.5 py-1">
      <View className="flex-row items-center justify-between">
        <Label tone="muted">{t('dynamics.change')}</Label>
        <MeterNumber
          read={(meters) => formatDb(changeDb(meters))}
          size="value"
          box={{ width: 72, textAlign: 'right' }}
          testID="gain-change"
        />
      </View>
      <View className="h-1.5 flex-row gap-0.5 overflow-hidden rounded-full">
        <View testID="reduction-bar" className="flex-1 overflow-hidden bg-track" style={FROM_RIGHT}>
          <MeterFill read={(meters) => -share(meters)} />
        </View>
        <View testID="expansion-bar" className="flex-1 overflow-hidden bg-track">
          <MeterFill read={share} />
        </View>
      </View>
      <View className="flex-row justify-between">
        <Label size="axis" tone="muted">
          {t('dynamics.reduction')}
        </Label>
        <Label size="axis" tone="muted">
          {t('dynamics.expansion')}
        </Label>
      </View>
    </View>
  );
}
