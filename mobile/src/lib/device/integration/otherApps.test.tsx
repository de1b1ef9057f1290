import { bundledRoutes } from '@cengia/core/catalogue';
import { type Route, routeApi } from '@cengia/core/routes';
import { trackApi } from '@cengia/core/tracks';
import { native } from '@test/native';
import { FakeApi } from '@test/screens/fakeApi';
import { ADA, launchApp } from '@test/screens/launchApp';
import { TRIDENTINA } from '@test/support/factories';
import { aGpxTrack, pointsAt } from '@test/support/gpx';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Linking } from 'react-native';

import { files } from '@/src/lib/device/files';
import { share } from '@/src/lib/device/share';

const PAGE = `/route/${TRIDENTINA.id}`;
const GPX = aGpxTrack(pointsAt([46.545, 46.537]));

const ROUTE = {
  ...bundledRoutes.find(({ id }) => id === TRIDENTINA.id),
  parkingLat: 46.55,
  parkingLng: 11.83,
  gpxUrl: '/gpx?v=1',
  updatedAt: '2025-06-01T08:00:00.000Z',
} as Route;

function apiWithTrack(): FakeApi {
  return new FakeApi()
    .reply(routeApi.changed, { items: [ROUTE], next: null })
    .reply(trackApi.download, GPX);
}

async function press(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name, busy: false }));
}

it('hands a track to the share sheet, and again under the same name', async () => {
  const sheet = native.ExpoSharing;
  await launchApp(PAGE, { api: apiWithTrack(), services: { share } });

  for (const exports of [1, 2]) {
    await press('Export GPX');
    await waitFor(() => expect(sheet.received).toHaveLength(exports));
    sheet.close();
  }

  expect(sheet.received[1]).toEqual(sheet.received[0]);
  expect(sheet.received[1]).toMatchObject({
    uri: expect.stringMatching(/^file:.*\/ferrata-brigata-tridentina\.gpx$/),
    text: expect.stringMatching(/<wpt[^]*<trkpt/),
    mimeType: 'application/gpx+xml',
    UTI: 'com.topografix.gpx',
  });
});

it('sends the file that a moderator picks, keeps no copy, and sends nothing if they cancel', async () => {
  const leftOut = { points: 0, heights: 0, copies: 0 };
  const api = new FakeApi().reply(trackApi.attach, { ...ROUTE, leftOut });
  const member = { ...ADA, role: 'moderator' } as const;
  await launchApp(`${PAGE}/edit`, { member, api, services: { files } });

  await press('Attach a GPX file');
  native.ExpoDocumentPicker.choice = { name: 'Morning climb.gpx', text: GPX };
  await press('Attach a GPX file');

  expect(await screen.findByText('Track attached')).toBeOnTheScreen();
  expect(api.sentTo(trackApi.attach)).toEqual([GPX]);
  await waitFor(() => expect(new Directory(Paths.cache, 'DocumentPicker').exists).toBe(false));
});

it("opens the parking in the phone's map app, and says so where there is none", async () => {
  const openURL = jest.mocked(Linking.openURL);
  await launchApp(PAGE, { api: apiWithTrack() });
  const parking = await screen.findByRole('link', { name: /parking at 46.55000, 11.83000/ });

  openURL.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  fireEvent.press(parking);

  expect(await screen.findByText('No map app could be opened')).toBeOnTheScreen();
  expect(openURL.mock.lastCall?.[0]).toContain('https://maps.apple.com/?ll=46.55,11.83');
});
