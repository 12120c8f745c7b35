import './locales/i18n';
import './theme/global.css';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from './components/toasts';
import { FileDrop } from './components/transport/file-drop';
import { RootStack } from './navigation/root-stack';
import { AudioRoot } from './services/audio/audio-root';
import { useRestored } from './stores/restore';
import { SystemChrome } from './theme/system-chrome';
import { ThemeScope } from './theme/theme';

export function App() {
  if (!useRestored()) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <ThemeScope>
          <SystemChrome />
          <RootStack />
          <FileDrop />
          <Toasts />
          <AudioRoot />
        </ThemeScope>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
