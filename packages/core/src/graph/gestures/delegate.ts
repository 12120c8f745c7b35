import type { BandPatches } from '../../state/band-edits';
import type { Band, Scale } from '../../state/types';
import type { HandleKind } from '../band-axes';
import type { Plot, Point } from '../plot';
import type { Selection } from '../selection';
import type { SnapMode } from '../snap';
import type { Viewport } from '../viewport';

/** A name or a message on the plot, by its centre. It takes taps, and all other gestures pass through. */
export interface TapArea extends Point {
  width: number;
  height: number;
  onTap?: () => void;
}

export interface GraphScene {
  plot: Plot;
  bands: Band[];
  /** The side of A/B that `bands` belong to. */
  abSide: 'A' | 'B';
  scale: Scale;
  /** The slot that holds `scale`. */
  slot: number;
  selection: Selection;
  snap: SnapMode;
  fine: boolean;
  /** The Select tool is on. */
  selecting: boolean;
  /** The one on top comes first. */
  tapAreas: TapArea[];
}

/** What is under one finger, for the halo and the readout. */
export interface Grip {
  index: number;
  kind: HandleKind | 'tooth';
  finger: Point;
  /** Where the handle or the tooth's tip is. */
  at: Point;
  /** `held` opens the Band editor on release. */
  phase: 'pressed' | 'held' | 'moving' | 'fine';
  tooth?: { midi: number; amount: number; gainDb: number };
}

export type Cancel = () => void;

/** What the gestures read from the app, and what they can do to it. */
export interface GraphDelegate {
  scene(): GraphScene;
  /** Whether this touch landed together with one on a button that lies over the plot. */
  isPaired(): boolean;
  select(selection: Selection): void;
  /** Adds and selects a band. Gives its index, or null when there is no room. */
  add(freqHz: number): number | null;
  /** Edits with the same `run` in quick succession are one undo step. */
  edit(patches: BandPatches, run?: string): void;
  /** Edits between these two are one undo step. */
  beginEdit(): void;
  endEdit(): void;
  /** Takes back the edits since `beginEdit`. */
  revertEdit(): void;
  toggleNote(slot: number, pitchClass: number): void;
  setNoteAmount(slot: number, pitchClass: number, amount: number): void;
  openEditor(): void;
  /** A key was tapped with no band to move. */
  askForBand(): void;
  setViewport(viewport: Viewport): void;
  zoomIn(x: number): void;
  toggleZoom(x: number): void;
  /** One for each finger that holds something. The readout shows the last. */
  showGrips(grips: Grip[]): void;
  /** The lasso's outline, or null when it is let go. */
  showLasso(outline: Point[] | null): void;
  /** The key that a finger is holding toward `KEY_HOLD_MS`, or null. */
  showHeldKey(midi: number | null): void;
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
/** Longer than `HOLD_MS`, so that a slow tap does not edit the scale. */
export const KEY_HOLD_MS = 600;
export const FINE_SPEED = 0.1;
