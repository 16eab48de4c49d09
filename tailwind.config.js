const plugin = require('tailwindcss/plugin');
const palette = require('./src/constants/palette.json');

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

/** Converts '#0B1F36' to '11 31 54'. */
function formatChannels(hexColor) {
  return hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16))
    .join(' ');
}

function createColorVariables(colors) {
  return mapEntries(colors, ([name, hexColor]) => [`--color-${name}`, formatChannels(hexColor)]);
}

module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'media',
  theme: {
    // One family per weight: Android substitutes the system font when fontWeight selects the file.
    fontFamily: {
      onest: 'Onest-Regular',
      'onest-medium': 'Onest-Medium',
      'onest-semibold': 'Onest-SemiBold',
      'onest-bold': 'Onest-Bold',
    },
    // No text-<size> classes: AppText computes sizes from the system font scale.
    fontSize: {},
    extend: {
      colors: mapEntries(palette.light, ([name]) => [
        name,
        `rgb(var(--color-${name}) / <alpha-value>)`,
      ]),
      borderRadius: { field: '12px', button: '14px', card: '16px', sheet: '24px' },
    },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(palette.light),
        '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(palette.dark) },
      })
    ),
  ],
};
