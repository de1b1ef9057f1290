import { Appearance } from 'react-native';
import { create } from 'zustand';

import { type Palette, palettes } from './tokens';

type ThemeName = keyof typeof palettes;

function systemTheme(): ThemeName {
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

/** Not `useColorScheme`: it asks at every render, and a browser then drops the change's event. */
export const useThemeName = create<ThemeName>((set) => {
  Appearance.addChangeListener(() => set(systemTheme()));

  return systemTheme();
});

/** For what takes a colour and not a class: icons, drawings and the map. */
export function usePalette(): Palette {
  return palettes[useThemeName()];
}
