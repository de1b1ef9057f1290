import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import {
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
} from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { Feature, GeoJsonProperties } from 'geojson';
import type { Ref } from 'react';
import { Platform, View } from 'react-native';

import { ITALY } from '@/src/lib/map/framing';
import { pointAt } from '@/src/lib/map/markers';

import { createMapView } from './map';

const mockSetCamera = jest.fn();

jest.mock('@react-native-community/netinfo', () => ({ fetch: jest.fn() }));

// All but the camera is the library's own JavaScript.
jest.mock('@rnmapbox/maps', () => ({
  ...jest.requireActual('@rnmapbox/maps'),
  Camera({ ref }: { ref: Ref<unknown> }): null {
    jest.requireActual('react').useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));

    return null;
  },
}));

const events = { onChoose: jest.fn(), onReady: jest.fn(), onUnavailable: jest.fn() };

function feature(lng: number, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry: pointAt({ lat: 46, lng }), properties };
}

const CLUSTER = feature(11, { cluster: true, cluster_id: 7, point_count: 2 });

function showMap(): ReturnType<typeof createMapView> {
  const RealMap = createMapView('pk.token');

  render(<RealMap bounds={ITALY} {...events} />);
  fireEvent(screen.UNSAFE_getByType(View), 'layout', {
    nativeEvent: { layout: { width: 390, height: 780 } },
  });

  return RealMap;
}

function nativeCalls(): jest.SpyInstance {
  return jest.spyOn(ShapeSource.prototype, '_runNativeMethod');
}

/** Android answers with JSON text, and iOS with an object. */
function answerWithLeaves(...features: Feature[]): jest.SpyInstance {
  const data = Platform.OS === 'android' ? JSON.stringify({ features }) : { features };

  return nativeCalls().mockResolvedValueOnce({ data });
}

async function tap(...features: Feature[]): Promise<void> {
  const payload = { features, coordinates: { latitude: 46, longitude: 11 }, point: { x: 9, y: 9 } };
  const source = screen.UNSAFE_getByProps({ hasPressListener: true });

  fireEvent(source, 'mapboxShapeSourcePress', { nativeEvent: { payload } });
  await wait(0);
}

function finishLoading(what: 'Style' | 'Map'): void {
  fireEvent(screen.UNSAFE_getByType(MapView), `didFinishLoading${what}`);
}

function wait(seconds: number): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe('starting Mapbox', () => {
  it('mounts no map without a token', () => {
    const NoMap = createMapView(undefined);
    render(<NoMap bounds={ITALY} {...events} />);

    expect(screen.toJSON()).toBeNull();
    expect(events.onUnavailable).toHaveBeenCalledWith('unsupported');
  });

  it('switches telemetry off once the token is set', async () => {
    createMapView('pk.token');
    expect(setAccessToken).toHaveBeenCalledWith('pk.token');
    expect(setTelemetryEnabled).not.toHaveBeenCalled();

    await wait(0);
    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  it.each([
    { style: false, reachable: true, givesUp: true },
    { style: true, reachable: false, givesUp: true },
    { style: true, reachable: true, givesUp: false },
    { style: true, reachable: null, givesUp: false },
  ])('waits for tiles or gives up: %j', async ({ style, reachable, givesUp }) => {
    jest
      .mocked(NetInfo.fetch)
      .mockResolvedValue({ isInternetReachable: reachable } as NetInfoState);

    showMap();
    if (style) finishLoading('Style');
    await wait(10);

    expect(events.onUnavailable.mock.calls).toEqual(givesUp ? [['offline']] : []);
  });

  it('keeps a map that was drawn from stored tiles with no signal', async () => {
    jest.mocked(NetInfo.fetch).mockResolvedValue({ isInternetReachable: false } as NetInfoState);

    showMap();
    finishLoading('Style');
    finishLoading('Map');
    await wait(10);

    expect(events.onReady).toHaveBeenCalled();
    expect(events.onUnavailable).not.toHaveBeenCalled();
  });
});

describe('using the map', () => {
  it('moves to new bounds', () => {
    const RealMap = showMap();

    screen.rerender(<RealMap bounds={[10, 45, 12, 47]} />);
    expect(mockSetCamera.mock.calls).toMatchObject([[{ bounds: { ne: [12, 47], sw: [10, 45] } }]]);
  });

  it('keeps the logo and the credits above the card, without moving the map', () => {
    const RealMap = showMap();

    screen.rerender(<RealMap bounds={ITALY} covered={{ top: 0, bottom: 200 }} />);

    expect(mockSetCamera).not.toHaveBeenCalled();
    expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
      logoPosition: { bottom: 208 },
      attributionPosition: { bottom: 208 },
    });
  });

  it('carries a sign on each pin, and tells where the ground was tapped', () => {
    const RealMap = showMap();
    const onTap = jest.fn();
    const pins = [{ kind: 'start', label: 'Start', lat: 46, lng: 11 }] as const;

    screen.rerender(<RealMap bounds={ITALY} pins={pins} PinSign={() => null} onTap={onTap} />);
    fireEvent(screen.UNSAFE_getByType(MapView), 'press', feature(11.5, {}));

    expect(screen.UNSAFE_getByType(MarkerView).props.coordinate).toEqual([11, 46]);
    expect(onTap).toHaveBeenCalledWith({ lat: 46, lng: 11.5 });
  });

  it('chooses the nearest of the markers under a finger', async () => {
    showMap();
    await tap(feature(11.2, { routeId: 'far' }), feature(11.01, { routeId: 'near' }));

    expect(events.onChoose).toHaveBeenCalledWith(['near']);
  });

  it('zooms to the routes of a cluster', async () => {
    const native = answerWithLeaves(feature(10.9, {}), feature(11.1, {}));

    showMap();
    await tap(CLUSTER);

    expect(native.mock.lastCall?.[2]).toEqual([JSON.stringify(CLUSTER), 2, 0]);
    expect(mockSetCamera.mock.calls).toMatchObject([
      [{ bounds: { ne: [11.1, 46], sw: [10.9, 46] } }],
    ]);
  });

  it('offers every route of a cluster that no zoom would split', async () => {
    answerWithLeaves(feature(11, { routeId: 'zac' }), feature(11, { routeId: 'federspiel' }));

    showMap();
    await tap(CLUSTER);

    expect(events.onChoose).toHaveBeenCalledWith(['zac', 'federspiel']);
  });

  it('only centres on a cluster that Mapbox no longer knows', async () => {
    nativeCalls().mockRejectedValueOnce(new Error('No cluster with the specified id'));

    showMap();
    await tap(CLUSTER);

    expect(mockSetCamera.mock.calls).toMatchObject([[{ centerCoordinate: [11, 46] }]]);
    expect(events.onChoose).toHaveBeenCalledWith([]);
  });
});
