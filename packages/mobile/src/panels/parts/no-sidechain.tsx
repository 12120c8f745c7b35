import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Label } from '../../components/label';
import { Warning } from './warning';

export function NoSidechain() {
  const { t } = useTranslation(['panels', 'player']);
  return (
    <View className="shrink pb-1">
      <Warning>{t('player:sidechain.none')}</Warning>
      <Label size="caption" tone="muted">
        {t('dynamics.listensToItself')}
      </Label>
    </View>
  );
}
