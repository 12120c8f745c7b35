import { PixelRatio, Platform } from 'react-native';

const USUAL_ROOT_FONT_SIZE = 16;

/** A browser's text size setting changes the root font size, and leaves sizes in pixels alone. */
export const BROWSER_TEXT_SCALE =
  Platform.OS === 'web'
    ? Math.max(
        1,
        parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_FONT_SIZE,
      )
    : 1;

/** How much larger than usual the user wants text. */
export const textScale = () => BROWSER_TEXT_SCALE * PixelRatio.getFontScale();

/** How many columns of a grid still hold their text at the user's text size. */
export const columnsForText = (columns: number) => Math.max(1, Math.round(columns / textScale()));
