import { expect, test } from './support/fixtures';
import { noise, wav } from './support/sound';

test('the page holds nothing of earlier songs and exports', async ({ host, page }) => {
  const session = await page.context().newCDPSession(page);
  /** A query collects the garbage first. */
  async function countBlobs() {
    const { result } = await session.send('Runtime.evaluate', { expression: 'Blob.prototype' });
    const { objects } = await session.send('Runtime.queryObjects', {
      prototypeObjectId: result.objectId,
    });
    await session.send('Runtime.releaseObject', { objectId: objects.objectId });
    return Number(/\d+/.exec(objects.description)[0]);
  }
  async function useSong() {
    await host.open(wav(8000, noise(0.5, 8000)));
    const cancelled = host.job({ type: 'export', delivery: 'chunks' }, []);
    await host.export();
    expect((await cancelled).code).toBe('cancelled');
  }

  await useSong();
  const afterFirst = await countBlobs();
  for (let song = 0; song < 6; song++) await useSong();
  await expect.poll(countBlobs).toBeLessThanOrEqual(afterFirst);
});
