import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { loadAsync } from 'expo-font';

import { fonts } from './tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fonts.words]: Fraunces_400Regular,
    [fonts.strong]: Fraunces_600SemiBold,
    [fonts.digits]: IBMPlexMono_400Regular,
    [fonts.figure]: IBMPlexMono_600SemiBold,
  });
}
