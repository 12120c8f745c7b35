import type { PluginState } from '@musical-eq/core';
import { useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { QUIET_MS } from '../../hooks/use-settled';
import { yielding } from '../../services/pace';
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
    let timer: ReturnType<typeof setTimeout> | undefined;
    const follow = () => {
      const value = reader.current(heardState());
      if (value === undefined || value === latest) return;
      live.set((latest = value));
      if (!timer) setSettled(value);
      clearTimeout(timer);
      timer = setTimeout(() => {
        timer = undefined;
        setSettled(value);
      }, QUIET_MS);
    };
    follow();
    const unsubscribe = yielding(onHeardChange)(follow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [live]);

  return { live, settled };
}
