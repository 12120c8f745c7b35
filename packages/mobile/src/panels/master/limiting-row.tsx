import { formatDb } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { LimitingBar } from '../../components/meters/limiting-bar';
import { MeterNumber } from '../../components/meters/meter-parts';
import type { MeterStage } from '../../services/audio/meter-model';

/** How far a limiter turns the sound down. */
export function LimitingRow({ stage }: { stage: MeterStage }) {
  const { t } = useTranslation('meters');
  return (
    <View
      role="group"
      aria-label={t(`${stage}.limiting`)}
      className="flex-row items-center gap-3 py-1.5"
    >
      <Label aria-hidden tone="muted">
        {t('limiting.title')}
      </Label>
      <LimitingBar stage={stage} className="h-1.5 flex-1 bg-track" />
      <MeterNumber
        read={(meters) => formatDb(-meters[stage].limiting.heldDb)}
        size="value"
        box={{ width: 66, textAlign: 'right' }}
        testID={`${stage}-limiting`}
      />
    </View>
  );
}
