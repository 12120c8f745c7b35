import type { ParameterValues, PluginEvent } from '@musical-eq/audio/plugin-messages';
import { splitState, updateMaster, type PluginState } from '@musical-eq/core';
import { createStore } from 'zustand';
import { feedEq } from '../connect/eq-feed';
import { feedMeters } from '../connect/meter-feed';
import { onSpectrum } from '../services/audio/frames';
import { receive } from '../services/audio/link';
import { acknowledge } from '../services/audio/state-sender';
import { setKeyPrefix } from '../services/storage';
import { useAnalysisStore } from '../stores/analysis/analysis-store';
import { heardSide, onlySide, useEqStore } from '../stores/eq/eq-store';
import { forgetHistory } from '../stores/history/history';
import { useHostStore } from '../stores/player/host-store';
import { changeListening } from '../stores/listening/listening-store';
import { keepPresets } from '../stores/presets/preset-store';
import { keepSettings } from '../stores/settings/settings-store';
import { choicesFor } from '../stores/song/key-choices';
import { newSong, useSongStore } from '../stores/song/song-store';
import { receiveSpectrum } from '../stores/listening/spectrum-store';
import { waitForState } from '../stores/wait-for-state';

export const pluginLink = createStore(() => ({ isReady: false, hasSidechain: false }));

function showState(state: PluginState) {
  const { eq, keys, listening } = splitState(state);
  useEqStore.setState(onlySide({ eq, origin: null }));
  useSongStore.setState(newSong('plugin', choicesFor(keys, [])));
  changeListening(listening);
  forgetHistory();
}

/** Automation is no undo step. */
function showAutomation({ activeSlot, bypass, ...gains }: Partial<ParameterValues>) {
  if (activeSlot !== undefined) useSongStore.setState({ activeSlot });
  if (bypass !== undefined) changeListening({ bypass: bypass === 1 });
  const side = heardSide();
  const eq = updateMaster(side.eq, gains);
  if (eq !== side.eq) useEqStore.setState({ [useEqStore.getState().side]: { ...side, eq } });
}

function onEvent(event: PluginEvent, port: MessagePort) {
  switch (event.type) {
    case 'load':
      acknowledge(event.serial);
      showState(event.state);
      return port.postMessage({ type: 'loaded' });
    case 'automated':
      acknowledge(event.serial);
      return showAutomation(event.values);
    case 'sidechain':
      return pluginLink.setState({ hasSidechain: event.connected });
    case 'analysed':
      return useAnalysisStore.setState({ live: { summary: event.summary } });
    case 'effect':
      return useAnalysisStore.setState({ effect: event.effect });
    case 'ready':
      useHostStore.setState({ phase: 'ready', sampleRate: event.sampleRate });
  }
  receive(event, (command) => port.postMessage(command));
}

/** Joins the stores to the plugin. Only presets and settings are stored, apart from the app's. */
export function connectToPlugin() {
  setKeyPrefix('musical-eq-plugin:');
  const { restored } = keepSettings();
  keepPresets();
  useAnalysisStore.setState({ live: { summary: null } });
  feedEq();
  feedMeters();
  onSpectrum(receiveSpectrum);
  const hasState = waitForState(useHostStore, ({ phase }) => phase === 'ready');
  void Promise.all([restored, hasState]).then(() => pluginLink.setState({ isReady: true }));

  // A host may broadcast messages of its own to its frames.
  addEventListener('message', ({ data, source, ports: [port] }) => {
    if (data === 'connect' && source === parent) port.onmessage = ({ data }) => onEvent(data, port);
  });
}
