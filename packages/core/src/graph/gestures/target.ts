import { pitchClassOf } from '../../music/pitch';
import { noteAmount } from '../../music/scales';
import { handleNear, handleOf, NODE_RADIUS, visibleHandles, type Handle } from '../handles';
import { distance, type Point } from '../plot';
import { teethAt, visibleTeeth, type Tooth } from '../teeth';
import type { GraphScene, Grip } from './delegate';

/** Something that a finger can grab. */
export type Target = Handle | Tooth;

const TOOTH_REACH = 22;
/** The diamond and the range's triangle are smaller than a node. */
const SMALL_RADIUS = 9;

export const handlesOf = ({ plot, bands, selection }: GraphScene): Handle[] =>
  visibleHandles(plot, bands, selection.primary);

/** Between a handle and a tooth, the one whose drawn edge is nearer wins. */
export function targetAt(scene: GraphScene, point: Point): Target | null {
  const { primary } = scene.selection;
  const handle = handleNear(handlesOf(scene), point, primary);
  const radius = handle?.kind === 'node' ? NODE_RADIUS : SMALL_RADIUS;
  const reach = Math.min(TOOTH_REACH, handle ? distance(handle, point) - radius : Infinity);
  const [tooth] = (scene.selecting ? [] : visibleTeeth(scene, primary))
    .filter((each) => distance(each, point) < reach)
    .sort((a, b) => distance(a, point) - distance(b, point));
  return tooth ?? handle;
}

/** Describes a finger on a target, as the target is now. */
export function gripOn(
  scene: GraphScene,
  target: Target,
  finger: Point,
  phase: Grip['phase'],
): Grip {
  const { index } = target.band;
  const band = scene.bands.find((each) => each.index === index) ?? target.band;
  const grip = { index, kind: target.kind, finger, phase };
  if (target.kind !== 'tooth') return { ...grip, at: handleOf(scene.plot, band, target.kind) };
  const [{ x, y, midi, gainDb }] = teethAt(scene, band, [target.midi]);
  const amount = noteAmount(scene.scale, pitchClassOf(midi));
  return { ...grip, at: { x, y }, tooth: { midi, amount, gainDb } };
}

/** Whether a move is more up or down than sideways. */
export const isUpright = (from: Point, to: Point): boolean =>
  Math.abs(to.y - from.y) > Math.abs(to.x - from.x);
