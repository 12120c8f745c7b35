import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/icon';
import { Label } from '../../../components/label';
import { Tappable } from '../../../components/tappable';
import { usePresetTitle } from '../../../stores/preset-store';

export function PresetButton() {
  const { t } = useTranslation('graph');
  const navigation = useNavigation();
  const { name, edited } = usePresetTitle();
  return (
    <Tappable
      aria-label={t(edited ? 'editedPreset' : 'preset', { name })}
      className="shrink flex-row items-center gap-1 pl-2 pr-1"
      onPress={() => navigation.navigate('Presets')}
    >
      <Label testID="preset-name" size="title" numberOfLines={1} className="shrink">
        {name}
      </Label>
      {edited && <View testID="preset-edited" className="h-1.5 w-1.5 rounded-full bg-ink" />}
      <Icon name="chevron-down" size={16} tone="muted" />
    </Tappable>
  );
}
