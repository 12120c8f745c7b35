const { dark } = require('./src/theme/palettes.json');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets these variables from the palette in use.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(dark).map((token) => [token, `var(--${token})`])),
    },
    extend: { spacing: { touch: '44px' } },
  },
};
