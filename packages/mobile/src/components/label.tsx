import { createContext, useContext, type Ref } from 'react';
import { Text, type TextProps } from 'react-native';
import { BROWSER_TEXT_SCALE } from '../theme/text-scale';
import { usePalette, type Tone } from '../theme/theme';

export const FONTS = {
  title: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 14 },
  value: { fontSize: 13, fontWeight: '600' },
  number: { fontSize: 12, fontWeight: '600' },
  caption: { fontSize: 12 },
  pill: { fontSize: 11, fontWeight: '600' },
  section: { fontSize: 11, fontWeight: '600', textTransform: 'uppercase', letterSpacing: 1.5 },
  tab: { fontSize: 11, fontWeight: '500' },
  axis: { fontSize: 11 },
} as const;

/** How far the system's text size may enlarge labels. Bars of fixed height lower it. */
export const TextGrowth = createContext(2);

/** The growth that a bar or a box of fixed size has room for. */
export const BOXED_TEXT_GROWTH = 1.2;

interface LabelProps extends TextProps {
  ref?: Ref<Text>;
  size?: keyof typeof FONTS;
  tone?: Tone;
}

/** All of the app's text. */
export function Label({ size = 'body', tone = 'ink', className = '', style, ...text }: LabelProps) {
  const growth = useContext(TextGrowth);
  const font = FONTS[size];
  const fontSize = font.fontSize * Math.min(BROWSER_TEXT_SCALE, growth);
  return (
    <Text
      maxFontSizeMultiplier={growth}
      className={`min-w-0 ${className}`}
      style={[
        { ...font, fontSize, color: usePalette()[tone], fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...text}
    />
  );
}
