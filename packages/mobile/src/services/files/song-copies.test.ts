import { File, Paths } from 'expo-file-system';
import { findCopy, keepOnlyCopies, storeCopy } from './song-copies';

function picked(name, text) {
  const file = new File(Paths.cache, 'picked');
  file.write(text);
  return { name, sizeBytes: text.length, uri: file.uri };
}

const textOf = async (file) => (await findCopy(file))?.readText();

it('keeps a song under any name, and takes a new file in place of its old copy', async () => {
  const name = `../${'声'.repeat(200)}.wav`;
  await storeCopy(picked(name, 'old'));
  await storeCopy(picked(name, 'new'));
  expect(await textOf({ name, sizeBytes: 3 })).toBe('new');
  expect(await textOf({ name, sizeBytes: 4 })).toBeUndefined();
});

it('gives no copy that was cut short', async () => {
  const file = { ...picked('a.wav', 'half'), sizeBytes: 8 };
  await storeCopy(file);
  expect(await findCopy(file)).toBeNull();
});

it('removes every copy but those named', async () => {
  const files = ['a.wav', 'b.wav'].map((name) => picked(name, 'same'));
  for (const file of files) await storeCopy(file);
  await keepOnlyCopies([files[1]]);
  expect(await Promise.all(files.map(textOf))).toEqual([undefined, 'same']);
});
