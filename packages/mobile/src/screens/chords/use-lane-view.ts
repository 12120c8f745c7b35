import type { Point } from '@musical-eq/core';
import { useEffect, useLayoutEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useSetterRef } from '../../components/direct/direct';
import { rawTouchGesture } from '../../components/raw-touch-gesture';
import { onPlayhead, playheadSec } from '../../services/audio/frames';
import { onDragsEnd } from '../../services/drags';
import { eachFrame } from '../../services/frame-loop';
import { seekTo } from '../../stores/player/player-store';
import { chooseChords } from '../../stores/song/chord-actions';
import { moveBoundary } from './corrections';
import { cellAt, scrollFor, secAt, type Cell } from './lane-layout';
import { createLaneTouch, type LaneDelegate, type LaneView } from './lane-touch';

/** A glide covers half of its remaining way in this time. */
const HALF_GLIDE_MS = 40;
/** The host rounds a position to a sample, which must not fall in the chord before. */
const INTO_CHORD_SEC = 0.001;

/** What the lane shows: it follows the playhead, or a finger. `strip` takes the scrolling. */
export function useLaneView(cells: Cell[], width: number, open: LaneDelegate['open']) {
  const current = useSyncExternalStore(onPlayhead, () => cellAt(cells, 'fromSec', playheadSec()));
  const [held, hold] = useState<LaneView | null>(null);
  const view = held ?? { cells, current, scroll: scrollFor(cells, current, width) };
  const strip = useSetterRef<Point>();
  /** The view with its scroll as it is on screen, which lags in a glide. */
  const shown = useRef(view);
  useLayoutEffect(() => {
    shown.current = { ...view, scroll: shown.current.scroll };
  });

  const { scroll } = view;
  const jumps = useReducedMotion() || held !== null;
  useLayoutEffect(() => {
    function show(behind: number) {
      shown.current = { ...shown.current, scroll: scroll - behind };
      strip.current?.({ x: behind - scroll, y: 0 });
    }
    let behind = scroll - shown.current.scroll;
    if (jumps || behind === 0 || Math.abs(behind) > width / 2) return show(0);
    const stop = eachFrame((elapsedMs) => {
      behind = Math.trunc(behind * 0.5 ** (elapsedMs / HALF_GLIDE_MS));
      show(behind);
      if (behind === 0) stop();
    });
    return stop;
  }, [scroll, jumps, width, strip]);

  const [{ gesture, cancel }] = useState(() => {
    const input = createLaneTouch({
      view: () => shown.current,
      hold,
      open,
      seek: (atSec) => seekTo(atSec + INTO_CHORD_SEC),
      moveBoundary: (all, index, x) => chooseChords(moveBoundary(all, index, secAt(all, x))),
    });
    return {
      cancel: input.cancel,
      gesture: rawTouchGesture('chord-lane', (kind, fingers) => input[kind](fingers)),
    };
  });
  useEffect(() => onDragsEnd(cancel), [cancel]);
  return { view, strip, gesture };
}
