import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { OWN_LAYER } from './live';
import type { SlidingViewProps } from './sliding-view';

/** Writes the transform straight to a layer of its own, so that a frame paints nothing. */
export function SlidingView({ follow, style, children }: SlidingViewProps) {
  const view = useRef<View>(null);
  useLayoutEffect(() => {
    const css = (view.current as unknown as HTMLElement).style;
    const slideTo = (fraction: number) => {
      css.transform = `translateX(${fraction * 100 - 100}%)`;
    };
    slideTo(0);
    return follow(slideTo);
  }, [follow]);
  return (
    <View ref={view} pointerEvents="none" style={[StyleSheet.absoluteFill, OWN_LAYER, style]}>
      {children}
    </View>
  );
}
