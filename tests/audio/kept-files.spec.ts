import { expect, test } from './support/fixtures';
import { noise, wav } from './support/sound';

test('a new page is not sent a file that the last one kept, until another takes its place', async ({
  host,
  page,
}) => {
  const [song, other] = [1, 2].map((seed) => wav(48_000, noise(9, 48_000, seed)));
  async function open(bytes, keepAs, role = 'main') {
    host.bytesRead = 0;
    const source = { kind: 'chunks', sizeBytes: bytes.length, keepAs };
    const { track } = await host.job({ type: 'open', role, source }, bytes);
    return { track, sent: host.bytesRead };
  }
  const countKept = () =>
    page.evaluate(async () => (await (await caches.open('kept-files')).keys()).length);

  const { track } = await open(song, 'a');
  await open(other, 'b', 'sidechain');
  const exported = await host.export();
  await expect.poll(countKept).toBe(2);
  await Promise.all([host.next('ready'), page.reload()]);
  expect(await open(song, 'a')).toEqual({ track, sent: 0 });
  expect((await open(other, 'b', 'sidechain')).sent).toBe(0);
  expect((await host.export()).equals(exported)).toBe(true);

  expect((await open(other, 'c')).sent).toBe(other.length);
  await host.openDemo();
  host.send({ type: 'closeSidechain' });
  await expect.poll(countKept).toBe(0);

  await page.evaluate(() => void (caches.open = () => Promise.reject(new Error('No room'))));
  expect(await open(song, 'a')).toEqual({ track, sent: song.length });
});
