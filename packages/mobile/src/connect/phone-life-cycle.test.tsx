import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { closePanel, openPanel } from '../stores/view/view-store';
import { mountPlayer, page, pick, press, wait } from '../testing/phone-player';

jest.mock('expo-keep-awake');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const awakeFor = new Set();

beforeEach(async () => {
  awakeFor.clear();
  activateKeepAwakeAsync.mockImplementation(async (tag) => void awakeFor.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => void awakeFor.delete(tag));
  AppState.addEventListener.mockClear();
  await mountPlayer();
  await page.start();
});

async function goThrough(...states) {
  for (const state of states) {
    AppState.currentState = state;
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, on]) => on(state)));
    await wait(0);
  }
}

const finishExport = () =>
  page.say({
    type: 'exported',
    id: page.last('export').id,
    sizeBytes: 0,
    report: { bits: 24, integratedLufs: null, truePeakDb: null },
  });

it.each([
  ['playing', () => press('Play'), () => press('Pause')],
  ['listening', () => page.status({ input: 'live' }), () => page.status({})],
  ['opening', () => pick('Open file', 'song.wav'), () => page.finishOpen()],
  ['exporting', () => press('Export WAV'), finishExport],
])('the screen stays on while %s, and no longer', async (_, begin, end) => {
  expect(awakeFor.size).toBe(0);
  await begin();
  expect(awakeFor.size).toBe(1);
  await end();
  await wait(0);
  expect(awakeFor.size).toBe(0);
});

it('each host has low latency while the resonator’s keys are on screen', async () => {
  act(() => openPanel('keyboard'));
  expect(page.sent('lowLatency')).toMatchObject([{ enabled: false }, { enabled: true }]);
  await page.kill();
  await page.start();
  act(() => closePanel('keyboard'));
  expect(page.sent('lowLatency')).toMatchObject([{ enabled: true }, { enabled: false }]);
});

const HOSTS_AFTER_A_LOCK = Platform.OS === 'ios' ? 2 : 1;

it('only iOS gets a new host after a lock, with no message, and plays on from its place', async () => {
  await press('Play');
  await page.frame(7);
  await goThrough('inactive', 'active');
  expect(WebView.mounted).toHaveLength(1);

  // The page's word that it stopped can come after the app is back.
  await goThrough('inactive', 'background', 'active');
  await page.status({ playing: false });
  await wait(0);
  expect(WebView.mounted).toHaveLength(HOSTS_AFTER_A_LOCK);
  expect(screen.queryByText(/restarted/)).toBeNull();

  await press('Play');
  if (Platform.OS === 'ios') await page.start();
  expect(page.sent().at(-1)).toEqual({ type: 'play' });
  expect(screen.getByText(/^0:07/)).toBeTruthy();
});

it('an export that outlasts a lock is finished before the host is replaced', async () => {
  await press('Export WAV');
  await goThrough('background', 'active');
  expect(WebView.mounted).toHaveLength(1);
  await finishExport();
  await wait(0);
  expect(WebView.mounted).toHaveLength(HOSTS_AFTER_A_LOCK);
  expect(screen.queryByText(/export stopped/)).toBeNull();
});
