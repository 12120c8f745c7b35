import { FINE_SPEED } from '@musical-eq/core';
import { useEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { onDragsEnd } from '../services/drags';
import { useGraphStore } from '../stores/view/graph-store';
import { claimTouch } from './claim-touch';

interface SidewaysDragHandlers {
  onBegin: () => void;
  /** How far the drag has gone to the right, in points. What Fine slowed counts a tenth. */
  onMove: (distance: number, fine: boolean) => void;
  /** Follows every `onBegin`, also on a cancel, a rotation or an unmount. */
  onEnd: () => void;
}

const SIDEWAYS_SLOP = 5;
const SCROLL_SLOP = 10;

/** A sideways drag that leaves vertical ones to the scroll view. Give its detector `pan-y`. */
export function useSidewaysDrag(handlers: SidewaysDragHandlers) {
  const latest = useRef(handlers);
  useEffect(() => {
    latest.current = handlers;
  });

  const drag = useMemo(() => {
    const touch = { lastX: 0, distance: 0, active: false, dragged: false };
    const finish = () => {
      if (!touch.active) return;
      touch.active = false;
      latest.current.onEnd();
    };
    const gesture = Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .activeOffsetX([-SIDEWAYS_SLOP, SIDEWAYS_SLOP])
      .failOffsetY([-SCROLL_SLOP, SCROLL_SLOP])
      .onBegin(({ absoluteX }) => {
        touch.lastX = absoluteX;
        touch.distance = 0;
        touch.dragged = false;
      })
      .onStart(({ absoluteX }) => {
        touch.lastX += Math.sign(absoluteX - touch.lastX) * SIDEWAYS_SLOP;
        touch.active = touch.dragged = true;
        claimTouch();
        latest.current.onBegin();
      })
      .onUpdate(({ absoluteX }) => {
        if (!touch.active) return;
        const tools = useGraphStore.getState();
        const fine = tools.fine || tools.shiftHeld;
        touch.distance += (absoluteX - touch.lastX) * (fine ? FINE_SPEED : 1);
        touch.lastX = absoluteX;
        latest.current.onMove(touch.distance, fine);
      })
      .onFinalize(finish);
    /** A browser still clicks the button on which a drag began. */
    const unlessDragged = (press: () => void) => () => {
      if (!touch.dragged) press();
      touch.dragged = false;
    };
    return { gesture, finish, unlessDragged };
  }, []);

  useEffect(() => onDragsEnd(drag.finish), [drag]);
  return drag;
}
