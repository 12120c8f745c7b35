import { useContext, useImperativeHandle, useState, type ComponentProps } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { usePalette } from '../../theme/theme';
import { BOXED_TEXT_GROWTH, FONTS, Label, TextGrowth } from '../label';
import type { DirectProps } from './direct';

type LabelProps = Omit<ComponentProps<typeof Label>, 'ref' | 'children'>;

export interface DirectTextProps extends LabelProps, DirectProps<string> {
  /** A box for one line. With it phones need no render, which would repaint every `DirectPath`. */
  box?: { width: number | `${number}%`; textAlign: 'left' | 'center' | 'right' };
}

const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/** Only an input's text can change with no render, and its size does not follow. */
function BoxedText({ ref, box, size = 'body', tone = 'ink', style, testID }: DirectTextProps) {
  const shown = useSharedValue('');
  useImperativeHandle(ref, () => (text: string) => shown.set(text), [shown]);
  const text = useAnimatedProps(
    () => ({ text: shown.get(), defaultValue: shown.get() }) as TextInputProps,
  );
  const color = usePalette()[tone];
  return (
    <AnimatedInput
      testID={testID}
      editable={false}
      pointerEvents="none"
      maxFontSizeMultiplier={Math.min(BOXED_TEXT_GROWTH, useContext(TextGrowth))}
      animatedProps={text}
      style={[FONTS[size], box, { padding: 0, color, fontVariant: ['tabular-nums'] }, style]}
    />
  );
}

function FlowingText({ ref, ...label }: DirectTextProps) {
  const [text, setText] = useState('');
  useImperativeHandle(ref, () => setText, []);
  return <Label {...label}>{text}</Label>;
}

export const DirectText = (props: DirectTextProps) =>
  props.box ? <BoxedText {...props} /> : <FlowingText {...props} />;
