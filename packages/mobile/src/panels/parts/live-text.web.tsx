import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { Label } from '../../components/label';
import type { LiveTextProps } from './live-text';

/** Writes straight to the page, with no render. */
export function LiveText({ follow, width, testID }: LiveTextProps) {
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
