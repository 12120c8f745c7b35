// The recipes of docs/guide.md, step by step as they are written there. Change the two together.
import { execFileSync } from 'node:child_process';
import { expect } from '@playwright/test';
import { chooseFile } from '../tests/support/app';
import { drivePresets } from '../tests/support/library';
import { openPanel } from '../tests/support/panels';
import { centre, offset } from '../tests/support/touch';
import * as stems from './stems';

async function addSecondTrack({ app, page }, file) {
  await app.button('More').tap();
  await chooseFile(app.button('Add a second track'), file);
  await page.locator('[data-testid=second-line][d*=L]').waitFor({ state: 'attached' });
}

async function dragBy(app, locator, dx, dy = 0) {
  const from = await centre(locator);
  await app.touch.drag(from, offset(from, dx, dy));
}

/** Auto gain reads 0 dB for a band that only compresses, until its measurement arrives. */
const autoGainMeasured = (app) =>
  expect(app.graph.page().getByTestId('auto-gain')).toHaveText(/[1-9]/, { timeout: 60_000 });

/** A muddy and dull copy of a song. */
function roughMix({ buffer: input }) {
  const filter = 'volume=-8dB,equalizer=f=250:w=0.8:t=q:g=5,highshelf=f=4000:g=-6';
  const args = ['-v', 'error', '-i', '-', '-af', filter, '-sample_fmt', 's16', '-f', 'flac', '-'];
  const buffer = execFileSync('ffmpeg', args, { input, maxBuffer: 2 ** 30 });
  return { name: 'Rough mix.flac', mimeType: '', buffer };
}

export async function harmony({ app, page, song, open, picture }) {
  await open(song);
  await app.button('Follow the chords').tap();
  await page.getByTestId('in-key-share').getByText('In chord').waitFor();
  await dragBy(app, app.node(0), 0, -40);
  await picture({ atSec: 40 });
  await app.touch.down(await centre(app.button('Bypass')));
  await app.touch.hold();
  await expect(app.button('Bypass')).toHaveAttribute('aria-pressed', 'true');
  await app.touch.up();
  await expect(app.button('Bypass')).toHaveAttribute('aria-pressed', 'false');
}

export async function bass({ app, open, picture }) {
  await open(stems.bass());
  await app.button('Even the notes').tap();
  const editor = await openPanel(app, 'Band');
  await editor.slide('Threshold', -60);
  await autoGainMeasured(app);
  await picture({ atSec: 10 });
}

export async function voice(scene) {
  const { app, open, picture } = scene;
  await open(stems.piano());
  await addSecondTrack(scene, stems.voice());
  await app.button('Both').tap();
  await app.button('Even the notes').tap();
  const editor = await openPanel(app, 'Band');
  await editor.button('Sidechain').tap();
  await editor.slide('Threshold', -50);
  await app.button('Band').tap();
  await autoGainMeasured(app);
  await picture({ atSec: 12 });
}

export async function match(scene) {
  const { app, song, open, picture } = scene;
  await open(roughMix(song));
  await addSecondTrack(scene, song);
  await app.button('Match').tap();
  await app.button('Second').tap();
  await app.button('Song').tap();
  await dragBy(app, app.button(/^Amount/), -60);
  await picture({ atSec: 40 });
}

export async function drums({ app, page, open, picture }) {
  const presets = drivePresets(page);
  await open(stems.drums());
  await presets.open();
  await presets.row('Singing Drums').tap();
  await app.button('Back').tap();
  await openPanel(app, 'Keys');
  await app.button('Record chords').tap();
  for (const name of ['A minor', 'F major', 'C major', 'G major']) {
    await app.touch.down(await centre(page.getByRole('button', { name: `${name} chord` })));
    await app.touch.hold(1500);
    await app.touch.up();
  }
  await app.button('Pause').tap();
  await app.button('Keys').tap();
  await picture({ atSec: 8 });
  await app.button('Export').tap();
  await app.download('Export WAV');
}
