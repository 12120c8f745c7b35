import './locales/i18n';
import './theme/global.css';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PlayerPartsContext, type PlayerParts } from './components/player-parts';
import { TapShield } from './components/tap-shield';
import { ErrorBoundary } from './screens/error/error-boundary';
import { useSettingsStore } from './stores/settings/settings-store';
import { SystemChrome } from './theme/system-chrome';
import { ThemeChoice, ThemeScope } from './theme/theme';

interface AppFrameProps {
  parts: PlayerParts;
  screens: ReactNode;
  /** These stay mounted when a screen fails. */
  children?: ReactNode;
}

/** What surrounds the screens, in the app and in the plugin's editor. */
export function AppFrame({ parts, screens, children }: AppFrameProps) {
  const theme = useSettingsStore((settings) => settings.theme);
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <ThemeChoice value={theme}>
          <ThemeScope>
            <SystemChrome />
            <PlayerPartsContext value={parts}>
              <ErrorBoundary>{screens}</ErrorBoundary>
            </PlayerPartsContext>
            {children}
            <TapShield />
          </ThemeScope>
        </ThemeChoice>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
