import { createGraphTouch, PLOT_GUTTER, type Finger, type TouchInput } from '@musical-eq/core';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import { noteLanding, noteLift } from '../../../../components/over-plot';
import { rawTouchGesture } from '../../../../components/raw-touch-gesture';
import { onDragsEnd } from '../../../../services/drags';
import { requestDraw } from '../../../../services/frame-loop';
import { throttleSlowFrames } from '../../../../services/frame-throttle';
import { useGraphStore } from '../../../../stores/view/graph-store';
import { holdLayout } from '../../../../stores/view/zoom-actions';
import { TOUCH } from '../../../../theme/theme';
import { graphDelegate } from './graph-delegate';

/** How far below the surface's top the plot begins. It holds while a finger is down. */
export const plotTop = (zoomLayout: boolean): number => (zoomLayout ? TOUCH : 0);

function connect() {
  const input = createGraphTouch(graphDelegate);
  let releases: (() => void)[] = [];

  /** Each finger reports its own moves, up to twice a frame, and a frame needs only the last. */
  const moved = new Map<number, Finger>();

  function passMoves() {
    const fingers = [...moved.values()];
    moved.clear();
    if (fingers.length > 0) input.move(fingers);
  }

  function receive(kind: keyof TouchInput, fingers: Finger[], fingersLeft: number) {
    if (kind === 'down' && releases.length === 0) {
      releases = [holdLayout(), throttleSlowFrames(), () => noteLift(input)];
      noteLanding(input);
    }
    const top = plotTop(useGraphStore.getState().zoomLayout);
    const onPlot = fingers.map(({ id, x, y }) => ({ id, x: x - PLOT_GUTTER, y: y - top }));
    if (kind === 'move') {
      for (const finger of onPlot) moved.set(finger.id, finger);
      return requestDraw(passMoves);
    }
    passMoves();
    input[kind](onPlot);
    if (fingersLeft > 0) return;
    for (const release of releases.splice(0)) release();
  }

  // The gestures overlap too much for separate recognisers, so core reads the raw touches.
  const gesture = rawTouchGesture('plot', receive);
  return { gesture, cancel: () => receive('cancel', [], 0) };
}

/** Sends the touches on its child to core's gestures. */
export function TouchSurface({ children }: { children: ReactElement }) {
  const [{ gesture, cancel }] = useState(connect);
  useEffect(() => onDragsEnd(cancel), [cancel]);
  return (
    <GestureDetector gesture={gesture} enableContextMenu={false}>
      {children}
    </GestureDetector>
  );
}
