import nativewindPreset from 'nativewind/preset';
import plugin from 'tailwindcss/plugin';

import { getColorVariables, PALETTE } from './src/shared/theme/palette';
import { RADII } from './src/shared/theme/spacing';
import { TYPOGRAPHY } from './src/shared/theme/typography';

const colors = Object.keys(PALETTE.light).map((name) => [name, `var(--color-${name})`]);

const radii = Object.entries(RADII).map(([name, radius]) => [name, `${radius}px`]);

const fontSizes = Object.entries(TYPOGRAPHY).map(([name, token]) => [
  name,
  [
    `${token.fontSize}px`,
    {
      lineHeight: `${token.lineHeight}px`,
      letterSpacing: `${token.letterSpacing}px`,
      fontWeight: token.fontWeight,
    },
  ],
]);

const colorVariablesPlugin = plugin(({ addBase }) =>
  addBase({
    ':root': getColorVariables('light'),
    '@media (prefers-color-scheme: dark)': { ':root': getColorVariables('dark') },
  })
);

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/*.tsx', './dev/menu/*.tsx'] },
  // The Text component builds these class names from its `variant` and `color` props.
  safelist: [...colors, ...fontSizes].map(([name]) => `text-${name}`),
  presets: [nativewindPreset],
  theme: {
    fontSize: Object.fromEntries(fontSizes),
    extend: {
      colors: Object.fromEntries(colors),
      fontFamily: { sans: ['Inter', 'sans-serif'] },
      borderRadius: Object.fromEntries(radii),
    },
  },
  plugins: [colorVariablesPlugin],
};
