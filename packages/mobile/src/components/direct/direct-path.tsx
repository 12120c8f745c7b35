import { useImperativeHandle } from 'react';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';
import type { DirectProps } from './direct';

export type DirectPathProps = PathProps & DirectProps<string>;

const AnimatedPath = Animated.createAnimatedComponent(Path);
/** iOS clips a gradient to its path, and an empty one clips nothing. */
const NOTHING = 'M0 0';

export function DirectPath({ ref, ...paint }: DirectPathProps) {
  const d = useSharedValue(NOTHING);
  useImperativeHandle(ref, () => (path: string) => d.set(path || NOTHING), [d]);
  return <AnimatedPath animatedProps={useAnimatedProps(() => ({ d: d.get() }))} {...paint} />;
}
