import { native } from '@test/native';
import { launchApp } from '@test/screens/launchApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { locator } from '@/src/lib/device/locator';
import { share } from '@/src/lib/device/share';

it('opens the dialler on 112 while location is switched off', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockClear().mockResolvedValue(true);
  native.ExpoLocation.switchedOn = false;
  await launchApp('/emergency', { services: { locator } });

  await screen.findByText('Location is switched off');
  fireEvent.press(screen.getByText('Call 112'));
  expect(openURL).toHaveBeenCalledWith('tel:112');

  openURL.mockRejectedValue(new Error('This device has no dialler'));
  fireEvent.press(screen.getByText('Call 112'));
  expect(await screen.findByText(/Dial 112 on any phone/)).toBeOnTheScreen();
});

it("hands position, altitude and the fix's time to the system's share sheet", async () => {
  const sheet = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await launchApp('/emergency', { services: { locator, share } });

  await waitFor(() => expect(native.ExpoLocation.positionWatches.size).toBe(1));
  native.ExpoLocation.fix({ altitude: 2310.4 });
  fireEvent.press(await screen.findByLabelText('Share my position'));

  await waitFor(() => expect(sheet).toHaveBeenCalled());
  expect(sheet.mock.lastCall?.[0].message?.split('\n')).toEqual([
    'My position: 46.54300° N, 11.82494° E',
    'Accuracy: ±5\u00A0m',
    'GPS altitude: 2,310\u00A0m',
    expect.stringMatching(/^Measured: \d{4}-\d\d-\d\d \d\d:\d\d UTC$/),
    expect.stringMatching(/^Nearest route: Ferrata Brigata Tridentina \(Sella, /),
    expect.stringMatching(/^\d+\u00A0m from its marker, in a straight line$/),
  ]);
});
