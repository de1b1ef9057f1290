import { Linking, Platform } from 'react-native';

import { openInMapApp } from './mapApp';

const openURL = jest.mocked(Linking.openURL);

it.each([
  ['Tridentina', 'Tridentina'],
  ['Piz da Lech (Boè)', 'Piz%20da%20Lech%20Bo%C3%A8'],
  ['Nord & Süd #2?', 'Nord%20%26%20S%C3%BCd%20%232%3F'],
])('drops a pin named %j', async (name, label) => {
  await openInMapApp({ lat: 46.55, lng: 11.83 }, name);

  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: `https://maps.apple.com/?ll=46.55,11.83&q=${label}`,
      android: `geo:46.55,11.83?q=46.55,11.83(${label})`,
    }),
  );
});

it('rejects on a phone with no map app', async () => {
  openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await expect(openInMapApp({ lat: 46.55, lng: 11.83 }, 'Tridentina')).rejects.toThrow(
    'No Activity',
  );
});
