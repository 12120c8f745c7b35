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
    extend: { spacing: { touch: '44px' } },
  },
};
