import { AppFrame } from './app-frame';
import { FileDrop } from './components/transport/file-drop';
import { AudioRoot } from './connect/audio-root';
import { PLAYER_PARTS } from './connect/player-parts';
import { useRestored } from './connect/use-restored';
import { RootStack } from './navigation/root-stack';
import { PlayerScreen } from './screens/player/player-screen';

export function App() {
  if (!useRestored()) return null;
  return (
    <AppFrame parts={PLAYER_PARTS} screens={<RootStack PlayerScreen={PlayerScreen} ownsHistory />}>
      <FileDrop />
      <AudioRoot />
    </AppFrame>
  );
}
