import { findBand, FINE_SPEED, nudged, revealHz, type Nudge } from '@musical-eq/core';
import { heardState } from '../../../stores/heard-state';
import { graphPort } from './graph-port';

/** Selects a band and pans to it, for those who reach it without seeing where it is. */
export function focusBand(index: number) {
  const band = findBand(heardState(), index);
  if (!band) return;
  graphPort.select(index);
  graphPort.setViewport(revealHz(graphPort.scene().plot.viewport, band.freqHz));
}

export function nudgeBand(index: number, nudge: Nudge) {
  const band = findBand(heardState(), index);
  if (!band) return;
  const { snap, scale, fine } = graphPort.scene();
  graphPort.edit(index, nudged(band, nudge, snap, scale, fine ? FINE_SPEED : 1));
  focusBand(index);
}
