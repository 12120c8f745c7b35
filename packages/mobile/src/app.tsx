import './locales/i18n';
import './theme/global.css';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { PlayerPartsContext } from './components/player-parts';
import { TapShield } from './components/tap-shield';
import { FileDrop } from './components/transport/file-drop';
import { AudioRoot } from './connect/audio-root';
import { PLAYER_PARTS } from './connect/player-parts';
import { useRestored } from './connect/use-restored';
import { RootStack } from './navigation/root-stack';
import { ErrorBoundary } from './screens/error/error-boundary';
import { SystemChrome } from './theme/system-chrome';
import { ThemeScope } from './theme/theme';

export function App() {
  if (!useRestored()) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <ThemeScope>
          <SystemChrome />
          <PlayerPartsContext value={PLAYER_PARTS}>
            <ErrorBoundary>
              <RootStack />
            </ErrorBoundary>
          </PlayerPartsContext>
          <FileDrop />
          <AudioRoot />
          <TapShield />
        </ThemeScope>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
