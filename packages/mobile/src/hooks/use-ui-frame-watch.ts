import { useEffect } from 'react';
import { useFrameCallback, type FrameInfo } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { countSlowFrame, SLOW_FRAME_MS, watchingFrames } from '../services/frame-throttle';

function reportIfLate({ timeSincePreviousFrame }: FrameInfo) {
  'worklet';
  if ((timeSincePreviousFrame ?? 0) > SLOW_FRAME_MS) scheduleOnRN(countSlowFrame);
}

/** Tells the frame throttle of late frames on the UI thread, which the JS thread can't see. */
export function useUiFrameWatch() {
  const { setActive } = useFrameCallback(reportIfLate, false);
  useEffect(() => watchingFrames.subscribe((watching) => setActive(watching)), [setActive]);
}
