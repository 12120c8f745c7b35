import { clamp } from '../../math';
import { pitchClassOf } from '../../music/pitch';
import { noteAmount } from '../../music/scales';
import { distance, yOfDb, type Point } from '../plot';
import { fullNoteGainDb, teethAt, visibleTeeth, type Tooth } from '../teeth';
import type { GraphScene } from './delegate';

/** The height that a tooth's tip has when its note is at this amount. */
export function tipDbAt(scene: GraphScene, { band, midi, chord }: Tooth, amount: number): number {
  const { scale } = scene;
  const noteAmounts = scale.notes.map((_, note) =>
    note === pitchClassOf(midi) ? amount : noteAmount(scale, note),
  );
  return teethAt({ ...scene, scale: { ...scale, noteAmounts, chord } }, band, [midi])[0].gainDb;
}

/**
 * The teeth of all harmonic bands within `reach` of `x`. Bands on one curve share their teeth, so
 * the selected band's come first, and then those of the band that moves the note most.
 */
export function teethNear(scene: GraphScene, x: number, reach: number): Tooth[] {
  const claim = ({ band, midi }: Tooth) =>
    band.index === scene.selection.primary
      ? Number.MAX_VALUE
      : Math.abs(fullNoteGainDb(band, scene.scale, midi));
  return scene.bands
    .flatMap(({ index }) => visibleTeeth(scene, index))
    .filter((tooth) => Math.abs(tooth.x - x) <= reach)
    .sort((a, b) => claim(b) - claim(a));
}

/** The distance from a point to the line from a tooth's foot to its tip. */
export function distanceToTooth(scene: GraphScene, tooth: Tooth, point: Point): number {
  const footY = yOfDb(scene.plot, tipDbAt(scene, tooth, 0));
  const y = clamp(point.y, Math.min(footY, tooth.y), Math.max(footY, tooth.y));
  return distance(point, { x: tooth.x, y });
}
