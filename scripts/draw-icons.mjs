// Draws the app's icons into packages/mobile/assets: `node scripts/draw-icons.mjs`.
import { chromium } from '@playwright/test';
import palettes from '../packages/mobile/src/theme/palettes.json' with { type: 'json' };
import { launchOptions } from '../tests/support/browser.mjs';

const { key: amber, screen: nearBlack } = palettes.dark;

/** A harmonic bell as a path from x = −1 to 1: a peak for each note in key, a dip between. */
function comb(peaks) {
  const spacing = 1.8 / peaks;
  const points = Array.from({ length: 801 }, (_, step) => {
    const x = step / 400 - 1;
    let height = 0;
    for (let note = 1 - peaks; note < peaks; note++) {
      const centre = (note * spacing) / 2;
      const gain = (note % 2 === 0 ? 1.12 : -0.42) / (1 + (centre / 0.45) ** 2);
      height += gain * Math.exp(-(((x - centre) / (spacing * 0.2)) ** 2));
    }
    return `${x.toFixed(4)},${(0.34 - height).toFixed(4)}`;
  });
  return `M${points.join('L')}`;
}

/** `reach` is the comb's share of the width. Android's mask keeps only the middle 61%. */
const ICONS = [
  { name: 'icon', sizePx: 1024, reach: 0.76, cornerRadius: 0 },
  { name: 'adaptive-icon', sizePx: 1024, reach: 0.52 },
  { name: 'favicon', sizePx: 96, reach: 0.82, cornerRadius: 0.4, peaks: 3, stroke: 0.12 },
];

function svg({ sizePx, reach, cornerRadius, peaks = 5, stroke = 0.05 }) {
  const ground =
    cornerRadius === undefined
      ? ''
      : `<rect x="-1" y="-1" width="2" height="2" rx="${cornerRadius}" fill="${nearBlack}"/>`;
  return `<svg width="${sizePx}" height="${sizePx}" viewBox="-1 -1 2 2">${ground}
    <path d="${comb(peaks)}" transform="scale(${reach})" fill="${amber}" stroke="${amber}"
      stroke-width="${stroke}" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
}

const browser = await chromium.launch(launchOptions());
const page = await browser.newPage();
for (const icon of ICONS) {
  await page.setContent(svg(icon));
  const path = `packages/mobile/assets/${icon.name}.png`;
  await page.locator('svg').screenshot({ path, omitBackground: true });
}
await browser.close();
