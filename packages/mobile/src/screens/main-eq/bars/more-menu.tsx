import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/icon';
import { Label } from '../../../components/label';
import { Tappable } from '../../../components/tappable';
import { createBand } from '../../../stores/band-actions';
import { shows, type Layout } from '../plan-layout';
import { copySide, useSides } from './edit-buttons';
import { SnapControl, ViewPills } from './graph-tools';
import { PanelToggles } from './panel-toggles';

interface MoreMenuProps {
  layout: Layout;
  onGuide: () => void;
  onClose: () => void;
}

/** Whatever the layout has no room for, so that every function exists at every size. */
export function MoreMenu({ layout, onGuide, onClose }: MoreMenuProps) {
  const { t } = useTranslation('graph');
  const navigation = useNavigation();
  const sides = useSides();

  const entry = (icon: IconName, label: string, action: () => void) => (
    <Tappable
      className="flex-row items-center gap-3"
      onPress={() => {
        onClose();
        action();
      }}
    >
      <Icon name={icon} tone="muted" />
      <Label className="shrink">{label}</Label>
    </Tappable>
  );

  return (
    <>
      <View className="flex-row flex-wrap gap-x-4">
        {!shows(layout, 'tools') && <SnapControl roomy />}
        {!shows(layout, 'tools') && <ViewPills />}
        {!shows(layout, 'panels') && <PanelToggles onToggle={onClose} />}
      </View>
      {entry('plus', t('addBand'), () => createBand())}
      {entry('copy', t('copy', sides), () => copySide(sides))}
      {entry('disc', t('player'), () => navigation.navigate('Player'))}
      {entry('help-circle', t('guide.title'), onGuide)}
      {!shows(layout, 'settings') &&
        entry('settings', t('settings'), () => navigation.navigate('Settings'))}
    </>
  );
}
