import { bandCurveDb } from '../dsp';
import { heightDb } from './band-axes';
import type { GraphScene } from './gestures/port';
import { NODE_RADIUS, pointOnPlot } from './handles';
import { PATH_UNITS, tracePath } from './paths';
import type { Samples } from './sampling';

const VISIBLE_DB = 0.05;
/** A marker is wider than a node, so that it shows from behind one. */
const HALF_MARKER = (NODE_RADIUS + 6) * PATH_UNITS;

/** A marker at the height to which its dynamics have moved each band, and the selected band's curve. */
export function dynamicsPaths(
  { plot, bands, scale, selection }: GraphScene,
  gainChangeDb: ArrayLike<number>,
  { grid, octaves }: Samples,
) {
  let markers = '';
  let shape = '';
  for (const band of bands) {
    const changeDb = gainChangeDb[band.index];
    if (Math.abs(changeDb) < VISIBLE_DB) continue;
    const [rest, now] = [0, changeDb].map((db) =>
      pointOnPlot(plot, band.freqHz, heightDb(band) + db),
    );
    const [x, from, to] = [rest.x, rest.y, now.y].map((points) => Math.round(points * PATH_UNITS));
    markers += `M${x} ${from}V${to}M${x - HALF_MARKER} ${to}H${x + HALF_MARKER}`;
    if (band.index === selection.primary) {
      shape = tracePath({ octaves, db: bandCurveDb(band, scale, grid, changeDb) }, plot);
    }
  }
  return { markers, shape };
}
