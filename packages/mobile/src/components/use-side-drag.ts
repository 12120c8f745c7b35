import { useEffect, useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { claimTouch } from './claim-touch';

interface SideDragHandlers {
  onBegin: () => void;
  /** How far the finger is to the right of where the drag began, in points. */
  onMove: (distance: number) => void;
  /** Follows every `onBegin`, also when the drag is cancelled or the control unmounts. */
  onEnd: () => void;
}

const SIDEWAYS_SLOP = 5;
const SCROLL_SLOP = 10;

/** A sideways drag that leaves vertical ones to the scroll view. Give its detector `pan-y`. */
export function useSideDrag(handlers: SideDragHandlers) {
  const latest = useRef(handlers);
  useEffect(() => {
    latest.current = handlers;
  });

  const drag = useMemo(() => {
    const touch = { startX: 0, active: false, dragged: false };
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
        touch.startX = absoluteX;
        touch.dragged = false;
      })
      .onStart(({ absoluteX }) => {
        touch.startX += Math.sign(absoluteX - touch.startX) * SIDEWAYS_SLOP;
        touch.active = touch.dragged = true;
        claimTouch();
        latest.current.onBegin();
      })
      .onUpdate(({ absoluteX }) => {
        if (touch.active) latest.current.onMove(absoluteX - touch.startX);
      })
      .onFinalize(finish);
    /** A browser still clicks the button on which a drag began. */
    const unlessDragged = (press: () => void) => () => {
      if (!touch.dragged) press();
      touch.dragged = false;
    };
    return { gesture, finish, unlessDragged };
  }, []);

  useEffect(() => drag.finish, [drag]);
  return drag;
}
