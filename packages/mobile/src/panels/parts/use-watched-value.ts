import type { PluginState } from '@musical-eq/core';
import { useEffect, useRef, useState } from 'react';
import type { WatchedNumber } from '../../components/slider-track';
import { watchingFrames, yielding } from '../../services/frame-throttle';
import { createQuietTimer } from '../../services/quiet-timer';
import { heardState, onHeardChange } from '../../stores/listening/heard-state';

const onEdit = yielding(onHeardChange);

/**
 * Follows a number of the state that a drag may change on every frame. `watched` has each value with
 * no render; `settled` renders at once for a single change, and only at the end of a run of them.
 */
export function useWatchedValue(read: (state: PluginState) => number | undefined) {
  const [settled, setSettled] = useState(() => read(heardState()) ?? NaN);
  const reader = useRef(read);

  useEffect(() => {
    let latest: number | undefined;
    const timer = createQuietTimer(() => setSettled(latest ?? NaN), watchingFrames.getState);
    const follow = () => {
      const value = reader.current(heardState());
      if (value === undefined || value === latest) return;
      latest = value;
      if (!timer.isWaiting()) setSettled(value);
      timer.poke();
    };
    follow();
    const unsubscribe = onEdit(follow);
    return () => {
      timer.cancel();
      unsubscribe();
    };
  }, []);

  const watched: WatchedNumber = { get: () => read(heardState()) ?? settled, onChange: onEdit };
  return { watched, settled };
}
