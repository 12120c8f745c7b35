import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DialogCard } from '../../../components/dialog-card';
import { IconButton } from '../../../components/icon-button';
import { PlayButton } from '../../../components/transport/play-button';
import { TOOLBAR_HEIGHT, type Layout } from '../plan-layout';
import { BypassButton, CompareButton, CopyButton, HistoryButtons } from './edit-buttons';
import { GestureGuide } from './gesture-guide';
import { ZoomButton } from './graph-tools';
import { MoreMenu } from './more-menu';
import { KeyChip, PanelToggles } from './panel-toggles';
import { PresetButton } from './preset-button';

export function Toolbar({ layout }: { layout: Layout }) {
  const { t } = useTranslation('graph');
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<'more' | 'guide' | null>(null);
  const has = (item: Layout['toolbar'][number]) => layout.toolbar.includes(item);
  const close = () => setDialog(null);
  const openGuide = () => setDialog('guide');

  return (
    <View className="flex-row items-center px-1" style={{ height: TOOLBAR_HEIGHT }}>
      {has('play') && <PlayButton />}
      <View className="flex-1 flex-row items-center">
        <PresetButton />
        {has('key') && <KeyChip />}
      </View>
      <HistoryButtons />
      <CompareButton />
      {has('extras') && <CopyButton />}
      <BypassButton />
      {has('zoom') && <ZoomButton />}
      {has('panels') && <PanelToggles />}
      {has('extras') ? (
        <IconButton icon="help-circle" label={t('guide.title')} onPress={openGuide} />
      ) : (
        <IconButton icon="more-horizontal" label={t('more')} onPress={() => setDialog('more')} />
      )}
      {has('settings') && (
        <IconButton
          icon="settings"
          label={t('settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      )}
      {/* One dialog for both: iOS can't present a modal while another is being dismissed. */}
      {dialog && (
        <DialogCard title={t(dialog === 'more' ? 'more' : 'guide.title')} onClose={close}>
          {dialog === 'more' ? (
            <MoreMenu layout={layout} onGuide={openGuide} onClose={close} />
          ) : (
            <GestureGuide />
          )}
        </DialogCard>
      )}
    </View>
  );
}
