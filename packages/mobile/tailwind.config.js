const defaults = require('tailwindcss/defaultTheme');
const { dark } = require('./src/theme/palettes.json');

// Each of these puts variables on every element, which slows every style change in a browser.
const WITH_VARIABLES = [
  'backdropFilter',
  'borderSpacing',
  'boxShadow',
  'contain',
  'filter',
  'fontVariantNumeric',
  'gradientColorStops',
  'ringWidth',
  'scrollSnapType',
  'touchAction',
  'transform',
];

/** Rem follows a browser's text size, which is to enlarge text alone, as a phone's does. */
const inPixels = (scale) =>
  Object.fromEntries(
    Object.entries(scale).map(([name, size]) => [
      name,
      size.endsWith('rem') ? `${16 * parseFloat(size)}px` : size,
    ]),
  );

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(WITH_VARIABLES.map((plugin) => [plugin, false])),
  theme: {
    // ThemeScope sets these variables from the palette in use.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(dark).map((token) => [token, `var(--${token})`])),
    },
    spacing: { ...inPixels(defaults.spacing), touch: '44px' },
    borderRadius: inPixels(defaults.borderRadius),
  },
};
