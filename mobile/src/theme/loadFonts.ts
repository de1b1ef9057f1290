import { loadAsync } from 'expo-font';

import { fonts } from './tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fonts.words]: require('@/assets/fonts/Fraunces_400Regular.ttf'),
    [fonts.strong]: require('@/assets/fonts/Fraunces_600SemiBold.ttf'),
    [fonts.digits]: require('@/assets/fonts/CengiaFigures_400Regular.ttf'),
    [fonts.figure]: require('@/assets/fonts/CengiaFigures_600SemiBold.ttf'),
  });
}
