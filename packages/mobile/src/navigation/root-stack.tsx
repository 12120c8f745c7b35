import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';
import { shieldLastTap } from '../components/tap-shield';
import { MainEqScreen } from '../screens/main-eq/main-eq-screen';
import { PresetsScreen } from '../screens/presets/presets-screen';
import { AppSettingsScreen } from '../screens/settings/app-settings-screen';
import { usePalette, useScheme } from '../theme/theme';

type Routes = Record<'MainEq' | 'Presets' | 'Settings', undefined> & {
  Player: { exportFirst: boolean } | undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its routes here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}

const Stack = createNativeStackNavigator<Routes>();

/** From iOS 26 a swipe anywhere goes back, which would take drags from the seek bar. */
const BACK_FROM_EDGE_ONLY = { fullScreenGestureEnabled: false };

/** A browser's Back goes to the screen before, and not out of the app. The address never changes. */
const BROWSER_HISTORY = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => location.pathname + location.search,
  getStateFromPath: () => undefined,
};

interface RootStackProps {
  PlayerScreen?: ComponentType;
  /** In a plugin, the browser's history is its host's. */
  ownsHistory?: boolean;
}

export function RootStack({ PlayerScreen, ownsHistory }: RootStackProps) {
  const colors = { ...DarkTheme.colors, background: usePalette().screen };
  return (
    <NavigationContainer
      theme={{ ...DarkTheme, dark: useScheme() === 'dark', colors }}
      linking={ownsHistory ? BROWSER_HISTORY : undefined}
      onStateChange={() => shieldLastTap()}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="MainEq" component={MainEqScreen} />
        {PlayerScreen && (
          <Stack.Screen name="Player" component={PlayerScreen} options={BACK_FROM_EDGE_ONLY} />
        )}
        <Stack.Screen name="Presets" component={PresetsScreen} />
        <Stack.Screen name="Settings" component={AppSettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
