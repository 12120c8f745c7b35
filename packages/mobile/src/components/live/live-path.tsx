import { useImperativeHandle } from 'react';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';
import type { LiveProps } from './live';

export type LivePathProps = PathProps & LiveProps<string>;

const AnimatedPath = Animated.createAnimatedComponent(Path);

export function LivePath({ ref, ...paint }: LivePathProps) {
  const d = useSharedValue('');
  useImperativeHandle(ref, () => (path: string) => d.set(path), [d]);
  return <AnimatedPath animatedProps={useAnimatedProps(() => ({ d: d.get() }))} {...paint} />;
}
