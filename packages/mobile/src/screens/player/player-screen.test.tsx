import { act, screen } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { mountPlayer, page, pick, press } from '../../testing/phone-player';
import { createBand, deleteBands } from '../../stores/eq/band-actions';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(async () => {
  jest.clearAllMocks();
  await mountPlayer();
  await page.start();
});

const base64 = (text) => Buffer.from(text).toString('base64');

describe('live input', () => {
  it('asks only when chosen; refused, it links to the settings and files still play', async () => {
    expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
    requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });
    await press('Live input', 'switch');
    expect(screen.getByText(/Live input is disabled/)).toBeTruthy();
    expect(page.sent('live')).toEqual([]);

    await press('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    await press('Play');
    expect(page.sent('play')).toHaveLength(1);
  });

  it('starts once allowed, and is heard only when Monitor is turned on', async () => {
    requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
    await press('Live input', 'switch');
    expect(page.last('live')).toEqual({ type: 'live', enabled: true });
    await page.status({ input: 'live' });
    expect(page.sent('monitor')).toEqual([]);
    await press('Monitor', 'switch');
    expect(page.last('monitor')).toEqual({ type: 'monitor', enabled: true });
  });
});

describe('opening', () => {
  it('hands over the bytes that the page asks for, and frees the copy with the next file', async () => {
    const copy = await pick('Open file', 'Étude.WAV', Buffer.from('0123456789'));
    const { id, source } = page.last('open');
    expect(source).toMatchObject({ kind: 'chunks', sizeBytes: 10 });
    await page.say({ type: 'readChunk', id, offsetBytes: 6, lengthBytes: 4 });
    await page.say({ type: 'readChunk', id, offsetBytes: 0, lengthBytes: 6 });
    expect(page.sent('chunk').map((chunk) => chunk.base64)).toEqual(['6789', '012345'].map(base64));
    await page.finishOpen();
    expect(screen.getByTestId('track-name')).toHaveTextContent('Étude.WAV');
    expect(copy.exists).toBe(true);

    await pick('Open file', 'next.wav');
    await page.finishOpen();
    expect(copy.exists).toBe(false);
  });

  it('cancels, and keeps the track, when the bytes can’t be read', async () => {
    (await pick('Open file', 'gone.wav')).delete();
    const { id } = page.last('open');
    await page.say({ type: 'readChunk', id, offsetBytes: 0, lengthBytes: 4 });
    expect(page.last('cancel')).toEqual({ type: 'cancel', id });
    expect(screen.getByText(/“gone.wav” could not be read/)).toBeTruthy();
    expect(screen.getByTestId('track-name')).toHaveTextContent('Demo loop');
  });

  it('shows the file that the page has, when one opens just as a bad one is picked', async () => {
    await pick('Open file', 'first.wav');
    const first = page.last('open');
    await pick('Open file', 'second.txt');
    const track = { durationSec: 5, sampleRate: 8000, channels: 1, audioHash: 'good' };
    await page.say({ type: 'opened', id: first.id, role: 'main', track });
    await page.say({ type: 'failed', id: page.last('open').id, code: 'notAudio' });
    expect(screen.getByTestId('track-name')).toHaveTextContent('first.wav');
  });

  it('says why, and goes back to the demo loop, when decoding fails after the file has opened', async () => {
    await pick('Open file', 'long.mp3');
    await page.finishOpen();
    await page.say({ type: 'trackLost', role: 'main', code: 'outOfMemory' });
    expect(screen.getByText(/not enough memory to open “long.mp3”/)).toBeTruthy();
    await page.finishOpen();
    expect(screen.getByTestId('track-name')).toHaveTextContent('Demo loop');
  });
});

describe('export', () => {
  const report = { bits: 24, integratedLufs: -14, truePeakDb: -1 };
  const leftBehind = () => new Directory(Paths.cache, 'outgoing-wav').list();

  async function startExport() {
    await press('Export WAV');
    const { id, delivery } = page.last('export');
    expect(delivery).toBe('chunks');
    await page.say({ type: 'writeChunk', id, base64: base64('RIFF, ') });
    return id;
  }

  it('writes the chunks to a new file, and shares it', async () => {
    const source = await pick('Open file', 'Take 2.wav', Buffer.from('source'));
    await page.finishOpen();
    const id = await startExport();
    await page.say({ type: 'progress', id, fraction: 0.29 });
    expect(screen.getByText('29%')).toBeTruthy();
    await page.say({ type: 'writeChunk', id, base64: base64('the rest') });
    expect(page.sent('chunkWritten')).toHaveLength(2);
    await page.say({ type: 'exported', id, sizeBytes: 14, report });

    const [[uri, type]] = shareAsync.mock.calls;
    expect(decodeURI(uri)).toMatch(/\/Take 2 \(EQ\)\.wav$/);
    expect(type.mimeType).toBe('audio/wav');
    expect(new File(uri).textSync()).toBe('RIFF, the rest');
    expect(source.textSync()).toBe('source');
  });

  it('shares nothing and leaves nothing when cancelled', async () => {
    const id = await startExport();
    await press('Cancel export');
    expect(page.last('cancel')).toEqual({ type: 'cancel', id });
    expect(shareAsync).not.toHaveBeenCalled();
    expect(leftBehind()).toEqual([]);
    expect(screen.queryByText(/The export/)).toBeNull();
  });

  it('waits for the keys that a harmonic band needs, and can be cancelled meanwhile', async () => {
    await act(async () => createBand({ type: 'harmonicBell' }));
    await press('Export WAV');
    expect(page.last('export')).toBeUndefined();
    await press('Cancel export');
    expect(screen.getByText('Export WAV')).toBeTruthy();
    expect(leftBehind()).toEqual([]);
    await act(async () => deleteBands([0]));
  });

  it('says so when storage is full', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left on device');
    });
    await startExport();
    expect(screen.getByText(/Free some storage/)).toBeTruthy();
    expect(leftBehind()).toEqual([]);
  });

  it('can be tried again after the page was killed', async () => {
    await startExport();
    await page.kill();
    expect(screen.getByText(/stopped before it was done/)).toBeTruthy();
    await page.start();
    await page.say({ type: 'exported', id: await startExport(), sizeBytes: 6, report });
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });
});
