import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../theme/device';

/** A view's size, and the `onLayout` that measures it. */
export function useSize() {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setSize({ width: layout.width, height: layout.height });
  return [size, onLayout] as const;
}
