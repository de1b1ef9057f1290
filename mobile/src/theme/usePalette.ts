import { useColorScheme } from 'react-native';

import { type Palette, palettes } from './tokens';

export function useThemeName(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** For what takes a colour and not a class: icons, drawings and the map. */
export function usePalette(): Palette {
  return palettes[useThemeName()];
}
