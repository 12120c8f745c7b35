import { pitchClassOf } from '../../music/pitch';
import { noteAmount } from '../../music/scales';
import { handleOf, visibleHandles, type Handle } from '../handles';
import type { Point } from '../plot';
import { teethAt, type Tooth } from '../teeth';
import type { Finger, GraphScene, Grip } from './delegate';

/** Something that a finger can grab. */
export type Target = Handle | Tooth;

/** A target, and where a finger landed on it. */
export interface Grab {
  origin: Finger;
  target: Target;
}

export const handlesOf = ({ plot, bands, selection }: GraphScene): Handle[] =>
  visibleHandles(plot, bands, selection.primary);

/** What dragging a target edits. Only one finger at a time can hold each. */
export const subjectOf = (target: Target): string =>
  target.kind === 'tooth' ? `note ${pitchClassOf(target.midi)}` : `band ${target.band.index}`;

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
