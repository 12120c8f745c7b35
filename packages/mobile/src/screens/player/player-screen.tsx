import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { SubScreen } from '../../components/sub-screen';
import { ExportSection } from './export-section';
import { LiveSection } from './live-section';
import { RecentSection } from './recent-section';
import { SidechainSection } from './sidechain-section';
import { TrackSection } from './track-section';

interface PlayerScreenProps {
  route?: { params?: ReactNavigation.RootParamList['Player'] };
}

export function PlayerScreen({ route }: PlayerScreenProps) {
  const { t } = useTranslation('player');
  const exportFirst = route?.params?.exportFirst;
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
