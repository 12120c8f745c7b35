import { useRoute, type RouteProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SubScreen } from '../../components/sub-screen';
import { ExportSection } from './export-section';
import { LiveSection } from './live-section';
import { RecentSection } from './recent-section';
import { SidechainSection } from './sidechain-section';
import { TrackSection } from './track-section';

export function PlayerScreen() {
  const { t } = useTranslation('player');
  const exportFirst =
    useRoute<RouteProp<{ Player: ReactNavigation.RootParamList['Player'] }>>().params?.exportFirst;
  return (
    <SubScreen title={t('title')}>
      <ScrollView>
        <View className="gap-2 px-4 pb-6">
          {exportFirst && <ExportSection />}
          <TrackSection />
          <RecentSection />
          <LiveSection />
          <SidechainSection />
          {!exportFirst && <ExportSection />}
        </View>
      </ScrollView>
    </SubScreen>
  );
}
