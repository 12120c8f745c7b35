import { cpSync } from 'node:fs';
import { expect, test } from '../support/fixtures';
import { serve } from '../support/serve';

test('the export opens and plays from a sub-path of another folder', async ({ page }, info) => {
  cpSync('packages/mobile/dist', info.outputPath('site/some/where'), { recursive: true });
  const { url, close } = await serve(info.outputPath('site'));
  const home = `${url}some/where/`;
  const strays = [];
  page.on('response', (response) => {
    const address = response.url();
    if (address.startsWith('http') && !(response.ok() && address.startsWith(home)))
      strays.push(address);
  });
  try {
    await page.goto(home);
    await page.getByRole('button', { name: 'Play', exact: true }).tap();
    await expect(page.getByText(/0:0[1-9]/).first()).toBeVisible();
    const fonts = await page.evaluate(() =>
      [...document.fonts].map(({ family, status }) => `${family} ${status}`),
    );
    expect(fonts).toEqual(['feather loaded']);
    const icon = await page.locator('link[rel=icon]').evaluate((link) => link.href);
    expect((await page.request.get(icon)).ok()).toBe(true);
    expect(strays).toEqual([]);
  } finally {
    close();
  }
});

test('the page is dark before its script loads, and can be zoomed', async ({ page, appUrl }) => {
  await page.route('**/*.js', (route) => route.abort());
  await page.goto(appUrl);
  await expect(page).toHaveTitle('Musical Equalizer');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  await expect(page.locator('html')).toHaveCSS('overscroll-behavior', 'none');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(10, 10, 10)');
  await expect(page.locator('meta[name=viewport]')).toHaveAttribute(
    'content',
    'width=device-width, initial-scale=1, viewport-fit=cover',
  );
});
