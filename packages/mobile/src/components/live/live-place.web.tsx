import type { Point } from '@musical-eq/core';
import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { LivePlaceProps } from './live-place';

export function LivePlace({ ref, ...view }: LivePlaceProps) {
  const element = useRef<View>(null);
  useImperativeHandle(ref, () => {
    const { style } = element.current as unknown as HTMLElement;
    return ({ x, y }: Point) => (style.transform = `translate(${x}px, ${y}px)`);
  }, []);
  return <View ref={element} {...view} />;
}
