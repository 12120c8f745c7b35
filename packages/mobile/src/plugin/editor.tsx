// The plugin's editor: a second composition root, which takes the place of app.tsx in its build.
import { useStore } from 'zustand';
import { AppFrame } from '../app-frame';
import type { PlayerParts } from '../components/player-parts';
import { RootStack } from '../navigation/root-stack';
import { runDetection } from '../stores/analysis/run-detection';
import { connectToPlugin, pluginLink } from './plugin-link';
import { SidechainInput } from './sidechain-input';

const PARTS: PlayerParts = {
  SidechainSource: SidechainInput,
  detectKey: () => void runDetection({ kind: 'live' }),
};

// At once, since the plugin connects as soon as this page has loaded.
connectToPlugin();

export function App() {
  return (
    useStore(pluginLink, ({ isReady }) => isReady) && (
      <AppFrame parts={PARTS} screens={<RootStack />} />
    )
  );
}
