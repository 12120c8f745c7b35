import type { ParameterValues, PluginEvent } from '@musical-eq/audio/plugin-messages';
import { CONCERT_A4_HZ, splitState, updateMaster, type PluginState } from '@musical-eq/core';
import i18next from 'i18next';
import { createStore } from 'zustand';
import { feedEq } from '../connect/eq-feed';
import { feedMeters } from '../connect/meter-feed';
import '../locales/i18n';
import pluginText from '../locales/en/plugin.json';
import { onSpectrum } from '../services/audio/frames';
import { receive } from '../services/audio/link';
import { acknowledge } from '../services/audio/state-sender';
import { setKeyPrefix } from '../services/storage';
import { useAnalysisStore } from '../stores/analysis/analysis-store';
import { useDetectedStore } from '../stores/analysis/detected-store';
import { heardSide, useEqStore, type AbSide } from '../stores/eq/eq-store';
import { forgetHistory, outsideHistory } from '../stores/history/history';
import { useHostStore } from '../stores/player/host-store';
import { changeListening } from '../stores/listening/listening-store';
import { keepPresets } from '../stores/presets/preset-store';
import { keepSettings } from '../stores/settings/settings-store';
import { choicesFor } from '../stores/song/key-choices';
import { newSong, useSongStore } from '../stores/song/song-store';
import { receiveSpectrum } from '../stores/listening/spectrum-store';
import { waitForState } from '../stores/wait-for-state';
import { onSidesChange, readSides } from './saved-sides';

const SONG_ID = 'plugin';

export const pluginLink = createStore(() => ({ isReady: false, hasSidechain: false }));

function showState(state: PluginState, sides: unknown) {
  const { eq, keys, listening } = splitState(state);
  useEqStore.setState(readSides(sides, eq));
  useSongStore.setState(newSong(SONG_ID, choicesFor(keys, [])));
  changeListening(listening);
  forgetHistory();
}

/** An automated gain goes to both sides, so that A/B does not take it back. */
function showAutomation({ activeSlot, bypass, ...gains }: Partial<ParameterValues>) {
  if (activeSlot !== undefined) useSongStore.setState({ activeSlot });
  if (bypass !== undefined) changeListening({ bypass: bypass === 1 });
  const withGains = (side: AbSide) => ({ ...side, eq: updateMaster(side.eq, gains) });
  if (withGains(heardSide()).eq === heardSide().eq) return;
  useEqStore.setState(({ A, B }) => ({ A: withGains(A), B: B && withGains(B) }));
}

/** Like a song's analysis, the host's chord is neither saved nor undone. */
function showChord(notes: number[]) {
  const chords = [{ atSec: 0, notes }];
  useDetectedStore.setState({
    [SONG_ID]: { keys: [], tuningA4Hz: CONCERT_A4_HZ, timeline: [], chords, durationSec: Infinity },
  });
}

function onEvent(event: PluginEvent, port: MessagePort) {
  switch (event.type) {
    case 'load':
      acknowledge(event.serial);
      showState(event.state, event.sides);
      return port.postMessage({ type: 'loaded' });
    case 'automated':
      acknowledge(event.serial);
      return outsideHistory(() => showAutomation(event.values));
    case 'chord':
      return showChord(event.notes);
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
  // In place of the app's sentences about songs.
  i18next.addResourceBundle('en', 'library', pluginText.library, true, true);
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
    if (data !== 'connect' || source !== parent) return;
    port.onmessage = ({ data }) => onEvent(data, port);
    onSidesChange((sides) => port.postMessage({ type: 'sides', sides }));
  });
}
