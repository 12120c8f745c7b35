import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../../components/label';

export const ChannelLegend = memo(function ChannelLegend() {
  const { t } = useTranslation('graph');
  return (
    <View pointerEvents="none" className="absolute bottom-6 left-2 flex-row items-center gap-1.5">
      <View className="h-0.5 w-4 bg-chosen" />
      <Label size="axis">{t('channels.mid')}</Label>
      <View className="ml-1 h-0.5 w-4 bg-side" />
      <Label size="axis" tone="side">
        {t('channels.side')}
      </Label>
    </View>
  );
});
