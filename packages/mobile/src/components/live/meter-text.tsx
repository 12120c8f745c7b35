import { useEffect } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { usePalette } from '../../theme/theme';

export interface MeterTextProps {
  /** Calls `show` at once and at each change, and returns a way to stop. */
  follow: (show: (text: string) => void) => () => void;
  width: number;
  testID: string;
}

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/** A number that follows audio frames with no render. On phones only an input's text can. */
export function MeterText({ follow, width, testID }: MeterTextProps) {
  const shown = useSharedValue('');
  useEffect(() => follow((text) => shown.set(text)), [follow, shown]);
  const text = useAnimatedProps(
    () => ({ text: shown.get(), defaultValue: shown.get() }) as TextInputProps,
  );
  return (
    <AnimatedInput
      testID={testID}
      editable={false}
      pointerEvents="none"
      maxFontSizeMultiplier={1.2}
      animatedProps={text}
      style={{
        width,
        padding: 0,
        color: usePalette().ink,
        fontSize: 12,
        fontVariant: ['tabular-nums'],
        textAlign: 'right',
      }}
    />
  );
}
