import { NO_SIGNAL } from '../../packages/core/src';
import { join, piece, RATE } from '../../packages/core/src/analysis/key/testing/sounds';
import { expect, test } from './support/fixtures';
import { wav, withBands } from './support/sound';

const A_MINOR = { state: 'done', root: 9, mode: 'minor' };

test('Detect hears the paused demo loop before the EQ, with progress', async ({ host }) => {
  await host.openDemo();
  host.setState(withBands({ type: 'lowCut', freqHz: 20_000, slopeDbOct: 48 }));
  const { detection } = await host.job({ type: 'detect' });
  expect(detection).toMatchObject(A_MINOR);
  expect(detection.confidence).toBeGreaterThan(0.5);
  expect(host.last('progress').fraction).toBeGreaterThan(0.5);
});

test('Detect hears only the span that it is given', async ({ host }) => {
  await host.open(wav(RATE, join(piece(2, 'major', 3), piece(9, 'minor', 1))));
  const { detection } = await host.job({ type: 'detect', span: { fromSec: 24, toSec: 99 } });
  expect(detection).toMatchObject({ ...A_MINOR, secondsAnalysed: 8 });
});

test('Detect fails on silence, needs a track, and can be cancelled', async ({ host }) => {
  expect((await host.job({ type: 'detect' })).code).toBe('noTrack');
  await host.open(wav(8000, new Float64Array(80_000)));
  const { detection } = await host.job({ type: 'detect' });
  expect(detection).toMatchObject({ state: 'failed', error: NO_SIGNAL });

  const job = host.job({ type: 'detect' });
  host.send({ type: 'cancel', id: job.id });
  expect((await job).code).toBe('cancelled');
});
