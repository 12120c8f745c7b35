import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../components/icon-button';
import { Pill } from '../../components/pill';
import { SafeScreen } from '../../components/safe-screen';
import { createBand } from '../../stores/band-actions';
import { redo, undo } from '../../stores/eq-store';
import { togglePanel } from '../../stores/view-store';

export function MainEqScreen() {
  const navigation = useNavigation();
  const wide = useWindowDimensions().width > 700;
  return (
    <SafeScreen>
      <View className="flex-row flex-wrap">
        <Pill label="Presets" onPress={() => navigation.navigate('Presets')} />
        <IconButton icon="corner-up-left" label="Undo" onPress={undo} />
        <IconButton icon="corner-up-right" label="Redo" onPress={redo} />
        <Pill label="Add band" onPress={() => createBand()} />
        <Pill label="Band" onPress={() => togglePanel('band')} />
        <Pill label="Key" onPress={() => togglePanel('key')} />
        <Pill label="Master" onPress={() => togglePanel('master')} />
        <IconButton
          icon="settings"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <View className={wide ? 'flex-1 flex-row' : 'flex-1'}>
        <View testID="eq-graph" className="flex-1 bg-well" />
        <View className={wide ? 'w-[344px]' : 'h-[360px]'}>{/* panels */}</View>
      </View>
      {/* transport */}
    </SafeScreen>
  );
}
