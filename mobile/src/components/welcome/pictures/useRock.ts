import { sceneColours } from '@/src/theme/tokens';
import { useThemeName } from '@/src/theme/usePalette';

const { light, dark } = sceneColours;

const ROCK = {
  light: { lit: light.sky[1], shade: light.ridges[0] },
  dark: { lit: light.ridges[1], shade: dark.ridges[0] },
};

/** Limestone in the foreground, paler than any ridge behind it. */
export function useRock(): { lit: string; shade: string } {
  return ROCK[useThemeName()];
}
