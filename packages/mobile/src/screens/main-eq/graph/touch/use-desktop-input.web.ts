import { createWheel, type Nudge } from '@musical-eq/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type RefObject } from 'react';
import type { View } from 'react-native';
import { usePlayerParts } from '../../../../components/player-parts';
import { deleteBands } from '../../../../stores/eq/band-actions';
import { redo, undo } from '../../../../stores/history/history';
import { changeGraph } from '../../../../stores/view/graph-store';
import { graphDelegate } from './graph-delegate';
import { activateFocusedNode } from '../bands/node-access';
import { nudgeBand } from '../bands/nudge-band';

const NUDGES: Partial<Record<string, Nudge>> = {
  ArrowUp: 'up',
  ArrowDown: 'down',
  ArrowRight: 'higher',
  ArrowLeft: 'lower',
  PageUp: 'narrower',
  PageDown: 'wider',
};
const POINTS_PER_LINE = 32;
/** Browsers report a trackpad's pinch as a wheel with Ctrl held, in small steps. */
const PINCH_BOOST = 5;

function actionFor(
  event: KeyboardEvent,
  plot: HTMLElement,
  togglePlayback?: () => void,
): (() => void) | undefined {
  const target = event.target as HTMLElement;
  if (target.closest('input, textarea, [aria-modal]')) return undefined;
  if (event.ctrlKey || event.metaKey) {
    const letter = event.key.toLowerCase();
    if (letter === 'z') return event.shiftKey ? redo : undo;
    return letter === 'y' ? redo : undefined;
  }
  if (event.key === ' ' && !target.closest('[role=button], [role=switch]')) {
    return togglePlayback;
  }
  const { indices, primary: index } = graphDelegate.scene().selection;
  const onNode = plot.contains(target) && target.role === 'slider';
  if (event.key === 'Enter' && onNode) return activateFocusedNode;
  if (index === null || event.altKey || (!onNode && target.role === 'slider')) return undefined;
  const nudge = NUDGES[event.key];
  if (nudge) return () => nudgeBand(index, nudge);
  return event.key === 'Delete' || event.key === 'Backspace'
    ? () => deleteBands(indices)
    : undefined;
}

/** The wheel, Shift and the keys, while the Main EQ is the screen in front. */
export function useDesktopInput(plotRef: RefObject<View | null>) {
  const { togglePlayback } = usePlayerParts();
  useFocusEffect(
    useCallback(() => {
      const plot = plotRef.current as unknown as HTMLElement;
      const turnWheel = createWheel(graphDelegate);
      const listening = new AbortController();
      const { signal } = listening;

      function trackShift({ shiftKey }: { shiftKey: boolean }) {
        changeGraph({ shiftHeld: shiftKey });
      }
      function onWheel(event: WheelEvent) {
        event.preventDefault();
        const { left, top } = plot.getBoundingClientRect();
        const pinch = event.ctrlKey && Math.abs(event.deltaY) < POINTS_PER_LINE;
        const size = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : POINTS_PER_LINE;
        turnWheel(
          { x: event.clientX - left, y: event.clientY - top },
          { x: event.deltaX * size, y: event.deltaY * size * (pinch ? PINCH_BOOST : 1) },
          pinch,
        );
      }
      function onKeyDown(event: KeyboardEvent) {
        trackShift(event);
        const action = actionFor(event, plot, togglePlayback);
        // The gesture library would turn Enter or Space into a tap on the focused node.
        if (action || (event.key === ' ' && plot.contains(event.target as Node)))
          event.stopPropagation();
        if (!action) return;
        event.preventDefault();
        action();
      }
      // Focus selects a node, and a pointer makes its own choice among those that overlap.
      function keepFocusOff(event: MouseEvent) {
        event.preventDefault();
        (document.activeElement as HTMLElement | null)?.blur();
      }

      function mainButtonOnly(event: PointerEvent) {
        if (event.button !== 0) event.stopPropagation();
      }

      plot.addEventListener('pointerdown', mainButtonOnly, { signal });
      plot.addEventListener('wheel', onWheel, { passive: false, signal });
      plot.addEventListener('mousedown', keepFocusOff, { signal });
      window.addEventListener('keydown', onKeyDown, { capture: true, signal });
      window.addEventListener('keyup', trackShift, { capture: true, signal });
      window.addEventListener('blur', () => trackShift({ shiftKey: false }), { signal });
      return () => {
        listening.abort();
        trackShift({ shiftKey: false });
      };
    }, [plotRef, togglePlayback]),
  );
}
