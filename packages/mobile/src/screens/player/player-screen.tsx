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
  return (
    <SubScreen title={t('title')}>
      <ScrollView>
        <View className="gap-2 px-4 pb-6">
          <TrackSection />
          <RecentSection />
          <LiveSection />
          <SidechainSection />
          <ExportSection />
        </View>
      </ScrollView>
    </SubScreen>
  );
}
