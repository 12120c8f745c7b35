import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { Label } from '../label';
import type { MeterTextProps } from './meter-text';

/** Writes straight to the page, with no render. */
export function MeterText({ follow, width, testID }: MeterTextProps) {
  const box = useRef<View>(null);
  useLayoutEffect(() => {
    const label = (box.current as unknown as HTMLElement).children[0];
    return follow((text) => {
      if (label.textContent !== text) label.textContent = text;
    });
  }, [follow]);
  return (
    <View ref={box} style={{ width }}>
      <Label testID={testID} size="caption" className="text-right" />
    </View>
  );
}
