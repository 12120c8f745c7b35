import '../locales/i18n';
import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync, readAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { WebView } from 'react-native-webview';
import { PlayerScreen } from '../screens/player/player-screen';
import { AudioRoot } from '../connect/audio-root';
import { showPlayhead } from '../services/audio/frames';
import { disconnect } from '../services/audio/link';
import { useAnalysisStore } from '../stores/analysis/analysis-store';
import { useDetectedStore } from '../stores/analysis/detected-store';
import { useSettingsStore } from '../stores/settings/settings-store';
import { useDetectionStore } from '../stores/analysis/detection-store';
import { useEqStore } from '../stores/eq/eq-store';
import { useHostStore } from '../stores/player/host-store';
import { usePlayerStore } from '../stores/player/player-store';
import { useSongStore } from '../stores/song/song-store';
import { useListeningStore } from '../stores/listening/listening-store';
import { forgetHistory } from '../stores/history/history';
import { listSongs, removeRecord } from '../stores/stored/song-library';
import { useNoticeStore } from '../stores/view/notice-store';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const LEVELS = { peakDb: [-6, -6], rmsDb: [-9, -9], clipped: false };

/** Plays the part of the audio page in the newest web view, by strings alone. */
export const page = {
  get view() {
    return WebView.mounted.at(-1);
  },
  sent: (type?) =>
    page.view.posted.map((text) => JSON.parse(text)).filter((each) => !type || each.type === type),
  last: (type) => page.sent(type).at(-1),
  say: (event) =>
    act(async () => page.view.props.onMessage({ nativeEvent: { data: JSON.stringify(event) } })),
  frame: (positionSec) =>
    page.say({
      type: 'frame',
      positionSec,
      meters: {
        input: LEVELS,
        output: LEVELS,
        gainChangeDb: [],
        limitingDb: { input: 0, output: 0 },
      },
    }),
  status: (status) =>
    page.say({
      type: 'status',
      status: { input: 'file', playing: false, monitoring: false, ...status },
    }),
  finishOpen(durationSec = 16) {
    const { id, role, source } = page.last('open');
    const { opening, track } = usePlayerStore.getState();
    const audioHash = source.kind === 'demo' ? 'demo' : `of-${opening[role] ?? track.file.name}`;
    return page.say({
      type: 'opened',
      id,
      role,
      track: { durationSec, sampleRate: 44100, channels: 2, audioHash },
    });
  },
  async start() {
    await page.say({ type: 'ready', sampleRate: 44100 });
    await page.finishOpen();
  },
  /** As the system does, on either platform. */
  kill: (callback = 'onContentProcessDidTerminate') =>
    act(async () => page.view.props[callback]({})),
};

export const press = (name, role = 'button') =>
  act(async () => void fireEvent.press(screen.getByRole(role, { name })));

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Picks a file through a button, and returns the app's copy of it. */
export async function pick(button, name, bytes = Buffer.from('some audio')) {
  const copy = new File(Paths.cache, `copy-of-${name}`);
  copy.write(new Uint8Array(bytes));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name, uri: copy.uri }] });
  copyAsync.mockImplementation(({ from, to }) => new File(from).copy(new File(to)));
  readAsStringAsync.mockImplementation(async (uri, { position, length }) =>
    Buffer.from(new File(uri).bytesSync())
      .subarray(position, position + length)
      .toString('base64'),
  );
  await press(button);
  // On Android the app makes the copy.
  return Platform.OS === 'ios' ? copy : new Directory(Paths.cache, 'DocumentPicker').list().at(-1);
}

/** Mounts the Player screen and the audio page as on a first start, with fake timers. */
export async function mountPlayer() {
  jest.useFakeTimers();
  for (const store of [
    useAnalysisStore,
    useDetectedStore,
    useDetectionStore,
    useSettingsStore,
    useEqStore,
    useHostStore,
    usePlayerStore,
    useSongStore,
    useListeningStore,
    useNoticeStore,
  ]) {
    store.setState(store.getInitialState(), true);
  }
  forgetHistory();
  for (const { id } of await listSongs()) await removeRecord(id);
  const analyses = new Directory(Paths.cache, 'texts');
  if (analyses.exists) analyses.delete();
  disconnect();
  showPlayhead(0);
  WebView.mounted.length = 0;
  render(
    <GestureHandlerRootView>
      <NavigationContainer>
        <PlayerScreen />
        <AudioRoot />
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
  await wait(0);
}
