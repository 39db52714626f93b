const colorTokens = require('./src/theme/colorTokens.json');

// Each color reads a variable that ThemeProvider sets. Tailwind's own colors are left out, so no
// class can draw a hue that night mode does not control.
const tokenColors = Object.fromEntries(
  Object.keys(colorTokens).map((token) => [token, `rgb(var(--color-${token}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...tokenColors },
    extend: {
      // On phones, NativeWind's preset would make the color class `border-hairline` set a width too.
      borderWidth: { hairline: undefined },
      fontSize: { tiny: ['11px', '14px'] },
      fontFamily: {
        regular: ['Inter_400Regular'],
        label: ['Inter_500Medium'],
        heading: ['Inter_600SemiBold'],
      },
    },
  },
};
