import type { PluginState } from '@musical-eq/core';
import { useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { watchingFrames, yielding } from '../../services/frame-throttle';
import { createQuietTimer } from '../../services/quiet-timer';
import { heardState, onHeardChange } from '../../stores/heard-state';

/**
 * Follows a number of the state that a drag may change on every frame. `live` has each value with
 * no render; `settled` renders at once for a single change, and only at the end of a run of them.
 */
export function useLiveValue(read: (state: PluginState) => number | undefined) {
  const [settled, setSettled] = useState(() => read(heardState()) ?? NaN);
  const live = useSharedValue(settled);
  const reader = useRef(read);

  useEffect(() => {
    let latest: number | undefined;
    const timer = createQuietTimer(() => setSettled(latest ?? NaN), watchingFrames.getState);
    const follow = () => {
      const value = reader.current(heardState());
      if (value === undefined || value === latest) return;
      live.set((latest = value));
      if (!timer.isWaiting()) setSettled(value);
      timer.poke();
    };
    follow();
    const unsubscribe = yielding(onHeardChange)(follow);
    return () => {
      timer.cancel();
      unsubscribe();
    };
  }, [live]);

  return { live, settled };
}
