import { movesEachNote } from '../state/band-traits';
import type { Band } from '../state/types';
import { heightDb } from './band-axes';
import { handleOf, NODE_RADIUS, pointOnPlot } from './handles';
import { barPath, toUnits } from './paths';
import type { Plot } from './plot';

const WIDTH = 3;

/**
 * A bar from each dynamic band's node to the height that its dynamics have moved it to. With Each
 * note the band has no one height, and its teeth show the changes.
 */
export function gainChangePath(plot: Plot, bands: Band[], gainChangeDb: ArrayLike<number>): string {
  let path = '';
  for (const band of bands) {
    if (!band.enabled || !band.dynamics?.enabled || movesEachNote(band)) continue;
    const [rest, now] = [0, gainChangeDb[band.index] ?? 0].map((db) =>
      pointOnPlot(plot, band.freqHz, heightDb(band) + db),
    );
    if (Math.abs(now.y - rest.y) < NODE_RADIUS) continue;
    path += barPath(toUnits(rest.x - WIDTH / 2), toUnits(WIDTH), toUnits(rest.y), toUnits(now.y));
  }
  return path;
}

/** The heights between which those bars and the line to a range handle lie. */
export const dynamicsHeights = (plot: Plot, bands: Band[]): number[] =>
  bands.flatMap((band) =>
    band.dynamics?.enabled ? [handleOf(plot, band).y, handleOf(plot, band, 'range').y] : [],
  );

/** A line that ties a dynamic band's node to the handle for its range. */
export function rangePath(plot: Plot, band: Band | undefined): string {
  if (!band?.dynamics?.enabled) return '';
  const [node, range] = [handleOf(plot, band), handleOf(plot, band, 'range')];
  return `M${toUnits(node.x)} ${toUnits(node.y)}L${toUnits(range.x)} ${toUnits(range.y)}`;
}
