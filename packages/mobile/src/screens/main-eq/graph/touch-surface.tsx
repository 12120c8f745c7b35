import type { Finger, GraphPort, TouchInput } from '@musical-eq/core';
import { useEffect, useMemo, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { claimTouch } from '../../../components/claim-touch';
import { holdLayout } from '../../../stores/zoom-actions';
import { graphPort } from './graph-port';

interface TouchSurfaceProps {
  name: string;
  createInput: (port: GraphPort) => TouchInput;
  children: ReactElement;
}

function connect(name: string, input: TouchInput) {
  let releaseLayout: (() => void) | null = null;

  function receive(kind: keyof TouchInput, fingers: Finger[], fingersLeft: number) {
    if (kind === 'down' && !releaseLayout) {
      releaseLayout = holdLayout();
      claimTouch();
    }
    input[kind](fingers);
    if (fingersLeft > 0) return;
    releaseLayout?.();
    releaseLayout = null;
  }

  // The gestures overlap too much for separate recognisers, so core reads the raw touches.
  const gesture = Gesture.Manual()
    .withTestId(name)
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

  return { gesture, cancel: () => receive('cancel', [], 0) };
}

/** Sends the touches on its child to one of core's gesture readers. */
export function TouchSurface({ name, createInput, children }: TouchSurfaceProps) {
  const { gesture, cancel } = useMemo(
    () => connect(name, createInput(graphPort)),
    [name, createInput],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', cancel);
    return () => {
      subscription.remove();
      cancel();
    };
  }, [cancel]);
  return (
    <GestureDetector gesture={gesture} enableContextMenu={false}>
      {children}
    </GestureDetector>
  );
}
