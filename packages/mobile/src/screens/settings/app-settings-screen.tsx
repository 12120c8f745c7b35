import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Card } from '../../components/card';
import { Label } from '../../components/label';
import { SectionTitle } from '../../components/section-title';
import { StateFileButtons } from '../../components/state-file-buttons';
import { SubScreen } from '../../components/sub-screen';
import { DisplayCard } from './display-card';
import { ResetButton } from './reset-button';
import { SettingRow } from './setting-row';

export function AppSettingsScreen() {
  const { t } = useTranslation('library', { keyPrefix: 'settings' });
  return (
    <SubScreen title={t('title')}>
      <ScrollView>
        <View className="gap-4 px-4 pb-6">
          <View>
            <SectionTitle>{t('display')}</SectionTitle>
            <DisplayCard />
          </View>
          <View>
            <SectionTitle>{t('data')}</SectionTitle>
            <Card className="gap-1">
              <SettingRow label={t('stateFile')}>
                <StateFileButtons />
              </SettingRow>
              <SettingRow label={t('resetRow')}>
                <ResetButton />
              </SettingRow>
            </Card>
          </View>
          <Label size="caption" tone="muted">
            {t('privacy')}
          </Label>
        </View>
      </ScrollView>
    </SubScreen>
  );
}
