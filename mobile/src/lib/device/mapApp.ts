import type { Spot } from '@cengia/core/distance';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/** Shows a point in the phone's own map app. Rejects where there is none. */
export async function openInMapApp({ lat, lng }: Spot, name: string): Promise<void> {
  const point = `${lat},${lng}`;
  // A bracket would end the label of a geo address, and `encodeURIComponent` leaves them in.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));

  await openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?ll=${point}&q=${label}`
      : `geo:${point}?q=${point}(${label})`,
  );
}
