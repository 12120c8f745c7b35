import { useEffect, useLayoutEffect, useRef } from 'react';
import { requestDraw, type ChangeSource } from '../services/frame-loop';

/**
 * Draws after each render, and at most once a frame when `source` reports a change.
 * With the parts in components/direct, that keeps a drag and the audio's frames out of React.
 */
export function useRedraw(source: ChangeSource, draw: () => void) {
  const latest = useRef<(() => void) | null>(null);
  useLayoutEffect(() => {
    latest.current = draw;
    draw();
    return () => void (latest.current = null);
  });
  useEffect(() => {
    const redraw = () => latest.current?.();
    return source(() => requestDraw(redraw));
  }, [source]);
}
