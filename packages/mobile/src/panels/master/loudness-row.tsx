import { formatSigned } from '@musical-eq/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { Label, TextGrowth } from '../../components/label';
import { MeterNumber } from '../../components/meters/meter-parts';
import { resetLoudness } from '../../stores/listening/meter-store';

const FIGURES = ['shortTermLufs', 'integratedLufs', 'truePeakDb'] as const;

const figureText = (value: number | null) => (value === null ? '–' : formatSigned(value, 1));

/** The output's loudness and true peak. */
export function LoudnessRow() {
  const { t } = useTranslation('meters');
  return (
    <TextGrowth value={1.2}>
      <View className="flex-row items-center py-1">
        {FIGURES.map((figure) => (
          <View key={figure} role="group" aria-label={t(`loudness.${figure}`)} className="flex-1">
            <Label aria-hidden size="axis" tone="muted" numberOfLines={1}>
              {t(`loudness.${figure}`)}
            </Label>
            <MeterNumber
              read={({ loudness }) => figureText(loudness[figure])}
              size="title"
              box={{ width: '100%', textAlign: 'left' }}
              testID={figure}
            />
            <Label size="axis" tone="muted">
              {figure === 'truePeakDb' ? 'dBTP' : 'LUFS'}
            </Label>
          </View>
        ))}
        <IconButton icon="rotate-ccw" label={t('loudness.reset')} onPress={resetLoudness} />
      </View>
    </TextGrowth>
  );
}
