import { vars } from 'nativewind';
import { createContext, useContext, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import palettes from './palettes.json';

export type Palette = typeof palettes.dark;
export type Tone = keyof Palette;

/** The smallest size of anything that can be tapped, in points. */
export const TOUCH = 44;

export const ThemeChoice = createContext<keyof typeof palettes | 'system'>('dark');

export function useScheme(): keyof typeof palettes {
  const theme = useContext(ThemeChoice);
  const system = useColorScheme();
  if (theme !== 'system') return theme;
  return system === 'light' ? 'light' : 'dark';
}

const PaletteContext = createContext(palettes.dark);

/** Colours for what takes no class name: SVG, icons and animated views. */
export const usePalette = (): Palette => useContext(PaletteContext);

const variables = (palette: Palette) =>
  vars(Object.fromEntries(Object.entries(palette).map(([token, value]) => [`--${token}`, value])));
const VARIABLES = { dark: variables(palettes.dark), light: variables(palettes.light) };

/** Gives the colour classes their values. A modal needs its own, as the web mounts it apart. */
export function ThemeScope({ children }: { children: ReactNode }) {
  const scheme = useScheme();
  return (
    <View className="flex-1" style={VARIABLES[scheme]}>
      <PaletteContext value={palettes[scheme]}>{children}</PaletteContext>
    </View>
  );
}
