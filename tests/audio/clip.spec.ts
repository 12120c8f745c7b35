import { expect, test } from './support/fixtures';
import { wav, withBands } from './support/sound';

test("the input clips when the file's own samples do, not when resampled ones do", async ({
  host,
}) => {
  async function playWith(level, inputGainDb) {
    // Resampled, this tone has samples 3 dB higher.
    const sound = Float32Array.from({ length: 16_000 }, (_, i) => (i & 2 ? level : -level));
    await host.open(wav(32_000, sound));
    const state = withBands();
    host.setState({ ...state, master: { ...state.master, inputGainDb } });
    const seen = host.all('frame').length;
    await host.playThrough();
    const readings = host
      .all('frame')
      .slice(seen)
      .map(({ meters }) => meters.input);
    return {
      clipped: readings.some(({ clipped }) => clipped),
      peakDb: Math.max(...readings.flatMap(({ peakDb }) => peakDb)),
    };
  }
  expect(await playWith(1, 0)).toEqual({ clipped: false, peakDb: 0 });
  expect((await playWith(1.01, 0)).clipped).toBe(true);
  expect((await playWith(1, 0.5)).clipped).toBe(true);
});
