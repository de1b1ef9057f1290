import { launchApp } from '@test/screens/launchApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  type LocationObject,
} from 'expo-location';
import { Linking, Platform, Share } from 'react-native';

import { share } from '@/src/lib/device/share';

jest.mock('expo-location', () => {
  const allow = async (): Promise<object> => ({ granted: true, status: 'granted' });

  return {
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: allow,
    requestForegroundPermissionsAsync: allow,
    getLastKnownPositionAsync: async () => null,
    getCurrentPositionAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn(),
  };
});

const FIX: LocationObject = {
  timestamp: Date.parse('2025-07-12T09:41:00Z'),
  coords: {
    latitude: 46.543,
    longitude: 11.82494,
    accuracy: 5,
    // Android measures the same place from lower down.
    altitude: Platform.OS === 'android' ? 2356 : 2310.4,
    altitudeAccuracy: 9,
    heading: null,
    speed: null,
  },
};

it.each([
  ['Location is switched off', false],
  ['No GPS fix', true],
])('calls 112 while it says "%s"', async (trouble, switchedOn) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
  jest.mocked(getCurrentPositionAsync).mockRejectedValue(new Error('Location is unavailable'));
  jest.mocked(hasServicesEnabledAsync).mockResolvedValue(switchedOn);
  await launchApp('/emergency');

  await screen.findByText(trouble);
  fireEvent.press(screen.getByText('Call 112'));
  expect(openURL).toHaveBeenCalledWith('tel:112');

  openURL.mockRejectedValue(new Error('This device has no dialler'));
  fireEvent.press(screen.getByText('Call 112'));
  expect(await screen.findByText(/Dial 112 on any phone/)).toBeOnTheScreen();
});

it("hands position, altitude and the fix's time to the system's share sheet", async () => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  jest.mocked(getCurrentPositionAsync).mockResolvedValue(FIX);
  await launchApp('/emergency', { services: { share } });

  fireEvent.press(await screen.findByLabelText('Share my position'));

  const lines = [
    'My position: 46.54300° N, 11.82494° E',
    'Accuracy: ±5\u00A0m',
    'GPS altitude: 2,310\u00A0m',
    'Measured: 2025-07-12 09:41 UTC',
    'Nearest route: Ferrata Brigata Tridentina (Sella, Corvara in Badia, Trentino-Alto Adige)',
    '300\u00A0m from its marker, in a straight line',
  ];
  await waitFor(() => expect(sheet).toHaveBeenCalledWith({ message: lines.join('\n') }));
});
