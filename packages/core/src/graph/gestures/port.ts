import type { BandPatch } from '../../state/band-edits';
import type { Band, Scale } from '../../state/types';
import type { HandleKind } from '../band-axes';
import type { Plot, Point } from '../plot';
import type { SnapMode } from '../snap';
import type { Viewport } from '../viewport';

export interface GraphScene {
  plot: Plot;
  bands: Band[];
  scale: Scale;
  selectedIndex: number | null;
  snap: SnapMode;
  fine: boolean;
}

/** What is under the finger, for the halo and the readout. */
export interface Grip {
  index: number;
  kind: HandleKind;
  finger: Point;
  /** `held` opens the Band editor on release. */
  phase: 'pressed' | 'held' | 'moving' | 'fine';
}

export type Cancel = () => void;

/** All that the gestures know of the app, and all that they can do to it. */
export interface GraphPort {
  scene(): GraphScene;
  select(index: number | null): void;
  /** Adds and selects a band. Gives its index, or null when there is no room. */
  add(freqHz: number): number | null;
  /** Edits with the same `run` that follow each other closely are one undo step. */
  edit(index: number, patch: BandPatch, run?: string): void;
  /** Edits between these two are one undo step. */
  beginEdit(): void;
  endEdit(): void;
  /** Takes back the edits since `beginEdit`. */
  revertEdit(): void;
  toggleNote(pitchClass: number): void;
  openEditor(): void;
  /** A key was tapped with no band to move. */
  askForBand(): void;
  setViewport(viewport: Viewport): void;
  zoomIn(x: number): void;
  toggleZoom(x: number): void;
  showGrip(grip: Grip | null): void;
  after(ms: number, run: () => void): Cancel;
  eachFrame(run: (elapsedMs: number) => void): Cancel;
}

export interface Finger extends Point {
  id: number;
}

/** The raw touches of one surface. A call may carry several fingers. */
export interface TouchInput {
  down(fingers: Finger[]): void;
  move(fingers: Finger[]): void;
  up(fingers: Finger[]): void;
  /** The system took the touches away, or the surface went. Harmless when nothing is down. */
  cancel(): void;
}

/** A finger that has moved less than this, in points, is still tapping or holding. */
export const TAP_SLOP = 10;
export const HOLD_MS = 400;
export const FINE_SPEED = 0.1;
