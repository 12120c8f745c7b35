import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import { pickFile } from '.';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const PROVIDER_URI = 'content://com.android.providers.downloads.documents/document/raw%3A%2Fa%20b';
const folder = () => new Directory(Paths.cache, 'DocumentPicker');
const copyCount = () => (folder().exists ? folder().list().length : 0);
const settle = () => new Promise((resolve) => setTimeout(resolve));

// The provider answers with a pipe. As in expo-file-system's Kotlin, `copyAsync` reads it to its
// end, and `File.copy` succeeds with no bytes.
beforeEach(() => {
  jest.spyOn(File.prototype, 'copy').mockImplementation(async (target) => target.write(''));
  copyAsync.mockReset().mockImplementation(async ({ from, to }) => {
    expect(from).toBe(PROVIDER_URI);
    await settle();
    new File(to).write('hello');
  });
});

/** As the pickers do: a copy unless told not to, and else the provider's own address. */
function pick(size) {
  getDocumentAsync.mockImplementationOnce(async ({ copyToCacheDirectory = true } = {}) => {
    if (!copyToCacheDirectory) return { assets: [{ name: 'NOTES', uri: PROVIDER_URI, size }] };
    if (Platform.OS === 'android') throw new Error('Copied on the UI thread');
    folder().create({ idempotent: true });
    const own = new File(folder(), 'a1b2');
    own.write('hello');
    return { assets: [{ name: 'NOTES', uri: own.uri, size }] };
  });
  return pickFile();
}

it('gives null for a cancel', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

it.each([5, 0, 3, 99, undefined])(
  'reads one copy of a file of stated size %s, and frees it',
  async (size) => {
    const file = await pick(size);
    expect([file.name, file.sizeBytes]).toEqual(['NOTES', 5]);
    expect(await Promise.all([file.readText(), file.readText()])).toEqual(['hello', 'hello']);
    expect([await new File(file.uri).text(), copyCount()]).toEqual(['hello', 1]);
    file.release();
    await settle();
    expect(copyCount()).toBe(0);
  },
);

(Platform.OS === 'android' ? describe : describe.skip)('on Android', () => {
  it('copies nothing of a file that is refused for its size', async () => {
    const file = await pick(2 ** 32);
    expect(file).toMatchObject({ sizeBytes: 2 ** 32, uri: PROVIDER_URI });
    file.release();
    await settle();
    expect(copyAsync).not.toHaveBeenCalled();
  });

  it('leaves no copy that failed half way', async () => {
    copyAsync.mockImplementation(async ({ to }) => {
      new File(to).write('he');
      throw new Error('No space left');
    });
    await expect(pick(5)).rejects.toThrow('No space left');
    expect(copyCount()).toBe(0);
  });
});
