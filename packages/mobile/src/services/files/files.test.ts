import '../../locales/i18n';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { shareFile } from '.';
import { safeFileName } from './file-name';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
afterEach(() => jest.clearAllMocks());

it.each([
  ['Vocal Air', 'Vocal Air.json'],
  ['../../etc/x', '_.._etc_x.json'],
  ['a\\b:c*?"<>|\n', 'a_b_c_.json'],
  ['Cafe\u0301 低音 100% #1', 'Café 低音 100% #1.json'],
  ['...', '_.json'],
  ['\u202egnp', '_gnp.json'],
  ['🎹'.repeat(100), `${'🎹'.repeat(60)}.json`],
])('names a file after %j', (text, name) => expect(safeFileName(text, 'json')).toBe(name));

it('shares a text under its name', async () => {
  await shareFile({ name: '100% #1', kind: 'json', content: '{}' });
  const [uri, type] = shareAsync.mock.calls[0];
  expect([new File(uri).name, await new File(uri).text()]).toEqual(['100% #1.json', '{}']);
  expect(type.mimeType).toBe('application/json');
});

it.each(['Song [Official Audio]', '{a} ^ `b`', '低音 🎹 + 50%'])(
  'shares %j at an address that java.net.URI takes',
  async (name) => {
    await shareFile({ name, kind: 'wav', content: '' });
    const [uri] = shareAsync.mock.calls[0];
    expect(uri).toMatch(/^file:\/\/[\w/.%!~*'()-]+$/);
    expect(decodeURIComponent(uri)).toContain(`/outgoing-wav/${name}.wav`);
  },
);

it('writes a big file in chunks, and leaves nothing behind when the job fails', async () => {
  const content = async (append) => ['abc', 'de'].map(btoa).forEach(append);
  await shareFile({ name: 'song', kind: 'wav', content });
  const shared = new File(shareAsync.mock.calls[0][0]);
  expect(await shared.text()).toBe('abcde');

  const failing = (append) => content(append).then(() => Promise.reject(new Error('cancelled')));
  await expect(shareFile({ name: 'song', kind: 'wav', content: failing })).rejects.toThrow(
    'cancelled',
  );
  expect(shared.exists).toBe(false);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

describe('on a full phone', () => {
  const setFreeMegabytes = (megabytes) =>
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(megabytes * 1e6);
  afterEach(() => jest.restoreAllMocks());

  it('says how much room is needed, before the job starts', async () => {
    setFreeMegabytes(50);
    const content = jest.fn();
    await expect(
      shareFile({ name: 'song', kind: 'wav', content, expectedBytes: 63.5e6 }),
    ).rejects.toThrow(
      'There is no room for this file of 64 MB. Free 34 MB of storage and try again.',
    );
    expect(content).not.toHaveBeenCalled();
  });

  it('appends nothing once the room has gone', async () => {
    const write = jest.spyOn(File.prototype, 'write');
    async function content(append) {
      append(btoa('abc'));
      setFreeMegabytes(0);
      append(btoa('def'));
    }
    await expect(shareFile({ name: 'song', kind: 'wav', content })).rejects.toThrow('no room');
    expect(write).toHaveBeenCalledTimes(1);
    expect(shareAsync).not.toHaveBeenCalled();
  });
});
