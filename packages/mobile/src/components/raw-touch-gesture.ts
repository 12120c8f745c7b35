import type { Finger, TouchInput } from '@musical-eq/core';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

/** `fingers` are those that changed, in points from the view's top left corner. */
export type TouchReceiver = (
  kind: keyof TouchInput,
  fingers: Finger[],
  fingersLeft: number,
) => void;

/** A gesture that recognises nothing: it takes every touch on its view, and passes it on at once. */
export const rawTouchGesture = (testId: string, receive: TouchReceiver) =>
  Gesture.Manual()
    .withTestId(testId)
    .onTouchesDown(({ changedTouches, numberOfTouches }, manager) => {
      if (numberOfTouches === changedTouches.length) manager.activate();
      scheduleOnRN(receive, 'down', changedTouches, numberOfTouches);
    })
    .onTouchesMove(({ changedTouches, numberOfTouches }) => {
      scheduleOnRN(receive, 'move', changedTouches, numberOfTouches);
    })
    .onTouchesUp(({ changedTouches, numberOfTouches }, manager) => {
      scheduleOnRN(receive, 'up', changedTouches, numberOfTouches);
      if (numberOfTouches === 0) manager.end();
    })
    .onTouchesCancelled((_event, manager) => {
      scheduleOnRN(receive, 'cancel', [], 0);
      manager.fail();
    });
