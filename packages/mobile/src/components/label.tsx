import { createContext, useContext, type Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePalette, type Tone } from '../theme/theme';

const SIZES = {
  title: 'text-[15px] font-semibold',
  body: 'text-[14px]',
  value: 'text-[13px] font-semibold',
  caption: 'text-[12px]',
  pill: 'text-[11px] font-semibold',
  section: 'text-[10px] font-semibold uppercase tracking-[2px]',
  axis: 'text-[10px]',
};

/** How far the system's text size may enlarge labels. Bars of fixed height lower it. */
export const TextGrowth = createContext(2);

interface LabelProps extends TextProps {
  ref?: Ref<Text>;
  size?: keyof typeof SIZES;
  tone?: Tone;
}

/** All of the app's text. */
export function Label({ size = 'body', tone = 'ink', className = '', style, ...text }: LabelProps) {
  return (
    <Text
      maxFontSizeMultiplier={useContext(TextGrowth)}
      className={`min-w-0 ${SIZES[size]} ${className}`}
      style={[{ color: usePalette()[tone], fontVariant: ['tabular-nums'] }, style]}
      {...text}
    />
  );
}
