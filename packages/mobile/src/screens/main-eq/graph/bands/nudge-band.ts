import {
  findBand,
  FINE_SPEED,
  followersOf,
  moveGroup,
  nudged,
  revealHz,
  toggleSelected,
  withPrimary,
  type Nudge,
} from '@musical-eq/core';
import { heardState } from '../../../../stores/listening/heard-state';
import { graphDelegate } from '../touch/graph-delegate';

/** Pans to a band, for those who reach it without seeing where it is. */
export function revealBand(index: number) {
  const band = findBand(heardState(), index);
  if (band) graphDelegate.setViewport(revealHz(graphDelegate.scene().plot.viewport, band.freqHz));
}

export function focusBand(index: number) {
  graphDelegate.select(withPrimary(graphDelegate.scene().selection, index));
  revealBand(index);
}

export const toggleBandSelected = (index: number) =>
  graphDelegate.select(toggleSelected(graphDelegate.scene().selection, [index]));

/** One step of a drag or a pinch. As in a drag, the other selected bands follow. */
export function nudgeBand(index: number, nudge: Nudge) {
  const band = findBand(heardState(), index);
  if (!band) return;
  const { bands, selection, snap, scale, fine } = graphDelegate.scene();
  const move = nudged(band, nudge, snap, scale, fine ? FINE_SPEED : 1);
  graphDelegate.edit(moveGroup(band, followersOf(index, bands, selection), move));
  focusBand(index);
}
