import type { Finger } from '@musical-eq/core';
import { Gesture } from 'react-native-gesture-handler';
import { claimTouch } from './claim-touch';
import type { TouchReceiver } from './raw-touch-gesture';

/** Reports the moves of a finger that is landing, until it lifts. No other handler gets them. */
function followPointer(
  landing: PointerEvent,
  { id, x, y }: Finger,
  onMove: (finger: Finger) => void,
) {
  const lift = new AbortController();
  const on = (type: `pointer${'move' | 'up' | 'cancel'}`, run: (event: PointerEvent) => void) =>
    addEventListener(type, (event) => event.pointerId === landing.pointerId && run(event), {
      capture: true,
      signal: lift.signal,
    });
  on('pointermove', (event) => {
    event.stopPropagation();
    onMove({ id, x: x + event.clientX - landing.clientX, y: y + event.clientY - landing.clientY });
  });
  on('pointerup', () => lift.abort());
  on('pointercancel', () => lift.abort());
}

/**
 * Gesture handler reports the landings and lifts, and the moves are read straight from the window.
 * It would measure the view at every move of every finger, and React would look at each one too.
 */
export function rawTouchGesture(testId: string, receive: TouchReceiver) {
  const touching = { count: 0 };
  return Gesture.Manual()
    .withTestId(testId)
    .onTouchesDown(({ changedTouches: [finger], numberOfTouches }, manager) => {
      touching.count = numberOfTouches;
      // Gesture handler calls this during the browser's event, but doesn't pass that on.
      followPointer(window.event as PointerEvent, finger, (moved) =>
        receive('move', [moved], touching.count),
      );
      if (numberOfTouches === 1) {
        manager.activate();
        claimTouch();
      }
      receive('down', [finger], numberOfTouches);
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, manager) => {
      touching.count = numberOfTouches;
      receive('up', changedTouches, numberOfTouches);
      if (numberOfTouches === 0) manager.end();
    })
    .onTouchesCancelled((_event, manager) => {
      receive('cancel', [], 0);
      manager.fail();
    });
}
