import { expect, test } from '@playwright/test';
import { tone, wav } from './support/sound';

test('in a page under a sub-path, the host starts in a tap, passes files as Blobs and closes', async ({
  page,
}) => {
  const requests = [];
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  await page.route('**/*', (route) => {
    const url = route.request().url();
    requests.push(url);
    return url.endsWith('.js')
      ? route.fulfill({ path: 'packages/audio/dist/host.js' })
      : route.fulfill({ contentType: 'text/html', body: '<button>Play</button>' });
  });
  await page.goto('https://localhost/eq/');
  await page.evaluate(
    async (bytes) => {
      const { startHost } = await import('/eq/host.js');
      window.events = [];
      window.host = startHost((event) => events.push(event));
      const blob = new Blob([new Uint8Array(bytes)]);
      host.send({ type: 'open', id: 1, role: 'main', source: { kind: 'blob', blob } });
      host.send({ type: 'loop', enabled: true });
      document.querySelector('button').onclick = () => host.send({ type: 'play' });
    },
    [...wav(8000, tone(1000, -20, 1, 8000))],
  );
  const last = (type, field) => () =>
    page.evaluate(`events.findLast((e) => e.type === '${type}')?.${field}`);

  await expect.poll(last('opened', 'track.durationSec')).toBe(1);
  expect(await page.evaluate('events[0].type')).toBe('ready');
  await page.getByRole('button').click();
  await expect.poll(last('frame', 'meters.output.rmsDb[0]')).toBeCloseTo(-23, 1);

  await page.evaluate(`host.send({ type: 'export', id: 2, delivery: 'blob' })`);
  await expect
    .poll(last('exported', 'blob.arrayBuffer().then((bytes) => bytes.byteLength)'))
    .toBeGreaterThan(3 * 8000);
  await page.evaluate(async () => {
    host.close();
    events.length = 0;
    const { startHost } = await import('/eq/host.js');
    startHost((event) => events.push(event)).close();
    await new Promise(startHost);
  });
  expect(await page.evaluate('events')).toEqual([]);
  expect(errors).toEqual([]);
  expect(requests).toEqual(['https://localhost/eq/', 'https://localhost/eq/host.js']);
});
