import { PAGE_BASE_URL } from '@musical-eq/audio/messages';
import { AUDIO_PAGE_HTML } from '@musical-eq/audio/page';
import { addBand, updateMaster } from '@musical-eq/core';
import { act, renderHook, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { WebView } from 'react-native-webview';
import { editEq } from '../stores/eq/eq-actions';
import { heardState } from '../stores/listening/heard-state';
import { useHasStep } from '../stores/history/history';
import { useHostStore } from '../stores/player/host-store';
import { useSongStore } from '../stores/song/song-store';
import { addChange } from '../stores/song/timeline-actions';
import { mountPlayer, page, pick, press, wait } from '../testing/phone-player';

beforeEach(mountPlayer);

const edit = (change) => act(() => editEq(change));

describe('the web view', () => {
  it('holds the inline page on a secure origin, may play and record, and goes nowhere else', () => {
    const { props } = page.view;
    expect(props).toMatchObject({
      source: { html: AUDIO_PAGE_HTML, baseUrl: PAGE_BASE_URL },
      mediaPlaybackRequiresUserAction: false,
      allowsInlineMediaPlayback: true,
      mediaCapturePermissionGrantType: 'grant',
      originWhitelist: ['*'],
    });
    const urls = [PAGE_BASE_URL, `${PAGE_BASE_URL}other`, 'https://example.com/'];
    const allowed = urls.map((url) => props.onShouldStartLoadWithRequest({ url }));
    expect(allowed).toEqual([true, false, false]);
  });

  it('is sent the EQ and the demo loop once it is ready, and a Play that came too early', async () => {
    await press('Play');
    expect(page.sent()).toEqual([]);
    await page.start();
    expect(page.sent()).toMatchObject([
      { type: 'listening' },
      { type: 'state', state: heardState(), seenSerial: 0 },
      { type: 'harmony', harmony: { timeline: [] } },
      { type: 'loop', enabled: true },
      { type: 'lowLatency', enabled: false },
      { type: 'open', role: 'main', source: { kind: 'demo' } },
      { type: 'play' },
    ]);
    expect(useHostStore.getState().sampleRate).toBe(44100);
    await page.frame(2.4);
    expect(screen.getByText('0:02 / 0:16')).toBeTruthy();
  });

  it('gets a burst of edits as one state, the last', async () => {
    await page.start();
    for (let hz = 420; hz <= 460; hz++) edit((eq) => updateMaster(eq, { widthPct: hz - 400 }));
    await wait(20);
    expect(page.sent('state').slice(1)).toMatchObject([{ state: heardState() }]);
  });

  it('switches the slot with no undo step', async () => {
    await page.start();
    act(() => useSongStore.setState({ timeline: [{ atSec: 5, slot: 3 }] }));
    await page.frame(5);
    await wait(20);
    expect(page.last('state')).toMatchObject({ state: { activeSlot: 3 } });
    expect(renderHook(() => useHasStep('past')).result.current).toBe(false);
  });

  it('says so when the device has no Web Audio', async () => {
    await page.say({ type: 'unavailable' });
    await press('Play');
    await wait(60_000);
    expect(screen.getByText(/Lockdown Mode/)).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Play' })).toBeTruthy();
    expect(WebView.mounted).toHaveLength(1);
  });
});

describe('recovery', () => {
  it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
    'gives a new page the EQ, files, timeline and position after %s',
    async (callback) => {
      await page.start();
      await pick('Open file', 'song.wav', Buffer.alloc(30));
      await page.finishOpen(90);
      await pick('Choose sidechain file', 'kick.wav', Buffer.alloc(12));
      await page.finishOpen(1);
      edit((state) => addBand(state, { gainDb: 5 }));
      await press('Play');
      await page.frame(41);
      act(() => addChange(2));

      await page.kill(callback);
      expect(WebView.mounted).toHaveLength(2);
      expect(screen.getByText(/has been restarted/)).toBeTruthy();
      await page.say({ type: 'ready', sampleRate: 48000 });
      await page.frame(0);
      await page.finishOpen(90);
      await page.finishOpen(1);
      await press('Play');

      expect(page.sent()).toMatchObject([
        { type: 'listening' },
        { type: 'state', state: { bands: [{ gainDb: 5 }], activeSlot: 2 }, seenSerial: 0 },
        { type: 'harmony', harmony: { timeline: [{ atSec: 41, slot: 2 }] } },
        { type: 'loop' },
        { type: 'lowLatency', enabled: false },
        { type: 'open', role: 'main', source: { sizeBytes: 30 } },
        { type: 'open', role: 'sidechain', source: { sizeBytes: 12 } },
        { type: 'seek', positionSec: 41 },
        { type: 'play' },
      ]);
    },
  );

  it('replaces a page whose audio clock stands still, and no other', async () => {
    await page.start();
    await wait(60_000);
    await press('Play');
    for (let second = 0; second < 10; second++) {
      await wait(1000);
      await page.frame(second);
    }
    const { currentState } = AppState;
    AppState.currentState = 'background';
    await wait(60_000);
    AppState.currentState = currentState;
    expect(WebView.mounted).toHaveLength(1);

    await wait(5000);
    expect(WebView.mounted).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Play' })).toBeTruthy();
  });

  it('stops replacing a page that keeps dying, until Play is pressed', async () => {
    await page.kill();
    await wait(30_000);
    await page.kill();
    await wait(120_000);
    expect(WebView.mounted).toHaveLength(3);
    expect(screen.getByText(/could not be started/)).toBeTruthy();

    await press('Play');
    await page.start();
    expect(page.sent().at(-1)).toEqual({ type: 'play' });
  });

  it.each([
    [false, 'Demo loop'],
    [true, 'song.mp3'],
  ])(
    'after three deaths, with the song analysed between them: %s, has %s',
    async (analysed, name) => {
      await page.start();
      await pick('Open file', 'song.mp3');
      await page.finishOpen();
      for (let deaths = 1; deaths < 3; deaths++) {
        await page.kill();
        await page.start();
        if (analysed) await page.say({ type: 'analysed', input: 'file', summary: null });
      }
      await page.kill();
      expect(screen.getByTestId('track-name')).toHaveTextContent(name);
      expect(screen.queryAllByText(/could not be started/).length === 0).toBe(analysed);
    },
  );

  it('falls back to the demo loop, without the song’s timeline, when the song is gone', async () => {
    await page.start();
    await pick('Open file', 'song.wav');
    await page.finishOpen(90);
    act(() => addChange(2));
    await pick('Choose sidechain file', 'kick.wav');
    await page.finishOpen(1);
    await page.kill();
    await page.say({ type: 'ready', sampleRate: 48000 });
    await page.say({ type: 'failed', id: page.last('open').id, code: 'unreadable' });
    await page.finishOpen();
    expect(screen.getByText(/“song.wav” could not be read/)).toBeTruthy();
    expect(screen.getByTestId('track-name')).toHaveTextContent('Demo loop');
    expect(page.last('harmony').harmony.timeline).toEqual([]);
  });

  it('keeps the old track when the page dies while it opens a new one', async () => {
    await page.start();
    await pick('Open file', 'huge.wav');
    expect(screen.getByTestId('track-name')).toHaveTextContent('Demo loop');
    expect(screen.getByText('Opening huge.wav…')).toBeTruthy();
    await page.kill();
    await page.start();
    expect(screen.getByText(/stopped while “huge.wav” was opening/)).toBeTruthy();
    expect(page.sent('open')).toMatchObject([{ source: { kind: 'demo' } }]);
    expect(screen.getByTestId('track-name')).toHaveTextContent('Demo loop');
  });
});
