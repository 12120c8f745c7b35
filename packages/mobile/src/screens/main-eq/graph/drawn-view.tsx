// A pinch or a pan moves the layers by a transform. They are drawn again, with no render, only when
// that would show, and the labels are rendered when the view comes to rest.
import {
  followsChords,
  FULL_VIEW,
  needsRedraw,
  stretchBetween,
  type CurveScene,
  type Plot,
} from '@musical-eq/core';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createStore } from 'zustand';
import { OWN_LAYER, useSetterRef } from '../../../components/direct/direct';
import { DirectPlace, type Placement } from '../../../components/direct/direct-place';
import { useRedraw } from '../../../hooks/use-redraw';
import { anyOf, type ChangeSource } from '../../../services/frame-loop';
import { yieldToFinger } from '../../../services/frame-throttle';
import { currentPlot, useGraphStore } from '../../../stores/view/graph-store';
import { heardScale, heardState, soundingScale } from '../../../stores/listening/heard-state';
import { useHostStore } from '../../../stores/player/host-store';
import { useListeningStore } from '../../../stores/listening/listening-store';
import { restView } from '../../../stores/view/zoom-actions';
import type { PlotProps } from './use-plot';

/** Fingers that stand still for this long get the labels back. */
const STILL_MS = 250;

const drawn = createStore(() => ({ viewport: FULL_VIEW, resting: true }));

export const onDrawnView: ChangeSource = drawn.subscribe;

export const onViewport: ChangeSource = (changed) =>
  useGraphStore.subscribe((graph, before) => graph.viewport !== before.viewport && changed());

/** The plot that layers draw for. */
export const drawnPlot = (): Plot => ({ ...currentPlot(), viewport: drawn.getState().viewport });

/** It has the chord only while a band follows chords, so that other curves aren't computed again at each chord. */
const drawnScale = () => (heardState().bands.some(followsChords) ? soundingScale() : heardScale());

/** A moving view reuses the curves of the whole axis, and gets finer ones when it comes to rest. */
export function curveScene(plot = drawnPlot()): CurveScene {
  return {
    plot,
    sampled: drawn.getState().resting ? plot.viewport : FULL_VIEW,
    sampleRate: useHostStore.getState().sampleRate,
    bands: heardState().bands,
    scale: drawnScale(),
    heldNotes: useListeningStore.getState().heldNotes,
  };
}

function drawView() {
  const { viewport, restingViewport } = useGraphStore.getState();
  drawn.setState({ viewport, resting: viewport === restingViewport });
}

/** Decides when the layers are drawn for a new view. */
export function useDrawnView() {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    drawView();
    const stop = useGraphStore.subscribe(({ viewport, restingViewport, width }, before) => {
      if (viewport === before.viewport && restingViewport === before.restingViewport) return;
      clearTimeout(timer);
      if (viewport === restingViewport) return drawView();
      const { x, scaleX } = stretchBetween(restingViewport, viewport, width);
      if (isPan(scaleX) && Math.abs(x) > width) return restView();
      timer = setTimeout(restView, STILL_MS);
      if (needsRedraw(drawn.getState().viewport, viewport, width)) yieldToFinger(drawView);
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, []);
}

const isPan = (scaleX: number): boolean => Math.abs(scaleX - 1) < 0.02;

const onEitherView = anyOf(onViewport, onDrawnView);

/** Holds layers that draw for `drawnPlot()`, and lays them over the view that is shown. */
export function Stretched({ children }: { children: ReactNode }) {
  const place = useSetterRef<Placement>();
  useRedraw(onEitherView, () => {
    const { viewport, width } = currentPlot();
    place.current?.({ y: 0, ...stretchBetween(drawn.getState().viewport, viewport, width) });
  });
  return (
    <DirectPlace ref={place} pointerEvents="none" style={styles.layer}>
      {children}
    </DirectPlace>
  );
}

/** Holds text that is laid out for the plot at rest. It slides in a pan, and hides in a pinch. */
export function Sliding({ plot, children }: PlotProps & { children: ReactNode }) {
  const place = useSetterRef<Placement>();
  useRedraw(onViewport, () => {
    const { x, scaleX } = stretchBetween(plot.viewport, currentPlot().viewport, plot.width);
    place.current?.(isPan(scaleX) ? { x, y: 0, scaleX } : { x: 0, y: 0, opacity: 0 });
  });
  return (
    <DirectPlace ref={place} aria-hidden pointerEvents="none" style={styles.layer}>
      {children}
    </DirectPlace>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, top: 0, bottom: 0, ...OWN_LAYER },
});
