const path = require('node:path');

const { PALETTES } = require('./lib/theme/colors');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['app', 'components'].map((directory) =>
    path.join(__dirname, directory, '**/*.{ts,tsx}'),
  ),
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemeScope sets one CSS variable per token for the current colour scheme.
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(Object.keys(PALETTES.light).map((token) => [token, `var(--${token})`])),
    },
  },
};
