import { bundledRoutes } from '@cengia/core/catalogue';
import { routeApi } from '@cengia/core/routes';
import { trackApi } from '@cengia/core/tracks';
import { FakeApi } from '@test/screens/fakeApi';
import { launchApp } from '@test/screens/launchApp';
import { TRIDENTINA } from '@test/support/factories';
import { aGpxTrack, pointsAt } from '@test/support/gpx';
import { screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { MapViewProps } from '@/src/lib/services/map';

const ROUTE_PAGE = `/route/${TRIDENTINA.id}`;
const FILE = aGpxTrack(pointsAt([46.545, 46.537]));

function apiWithTrack(): FakeApi {
  const items = bundledRoutes
    .filter((route) => route.id === TRIDENTINA.id)
    .map((route) => ({ ...route, gpxUrl: '/gpx?v=1', updatedAt: '2025-06-01T08:00:00.000Z' }));

  return new FakeApi()
    .reply(routeApi.changed, { items, next: null })
    .reply(trackApi.download, FILE);
}

function MapThatFails({ onUnavailable }: MapViewProps): null {
  useEffect(() => onUnavailable?.('offline'), [onUnavailable]);

  return null;
}

it('still shows the line when the map cannot be drawn', async () => {
  await launchApp(ROUTE_PAGE, { api: apiWithTrack(), services: { MapView: MapThatFails } });

  expect(await screen.findByText('Shown without the map. North is up.')).toBeOnTheScreen();
});
