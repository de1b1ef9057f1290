import { join } from 'node:path';

import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { fonts, type Palette, palettes, RADIUS } from './src/theme/tokens';

function variables(palette: Palette): Record<string, string> {
  return Object.fromEntries(Object.entries(palette).map(([name, value]) => [`--${name}`, value]));
}

const colourVariables = plugin(({ addBase }) => {
  addBase({
    ':root': variables(palettes.light),
    '@media (prefers-color-scheme: dark)': { ':root': variables(palettes.dark) },
  });
});

export default {
  content: [join(__dirname, 'src/components/**/!(*.test).tsx')],
  presets: [nativewind],
  darkMode: 'class',
  plugins: [colourVariables],
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(palettes.light).map((name) => [name, `var(--${name})`]),
      ),
      borderRadius: { xl: `${RADIUS}px` },
      fontFamily: fonts,
    },
  },
} satisfies Config;
