import type { Spot } from '@cengia/core/distance';
import { Camera, type CameraStop, MapView, MarkerView, type ShapeSource } from '@rnmapbox/maps';
import type { Feature, FeatureCollection, Point } from 'geojson';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';

import { CHOSEN_LIFT, GLIDE_MS, paddingFor, ZOOM_LIMITS } from '@/src/lib/map/framing';
import { MARKERS_ID, overlaysFor } from '@/src/lib/map/overlays';
import { answerTap, type TappedMap } from '@/src/lib/map/tap';
import type { Bounds, MapViewProps } from '@/src/lib/services/map';
import { usePalette, useThemeName } from '@/src/theme/usePalette';

import { useLoadingWatch } from './mapboxLoading';
import { MapboxOverlay } from './mapboxOverlay';

export const MAPBOX_STYLES = {
  light: 'mapbox://styles/mapbox/outdoors-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

const FONTS = {
  figures: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
  words: ['DIN Pro Medium', 'Arial Unicode MS Regular'],
};

const GLIDE: CameraStop = { animationMode: 'easeTo', animationDuration: GLIDE_MS };
const JUMP: CameraStop = { animationMode: 'none', animationDuration: 0 };
const LIFTED = { paddingTop: 0, paddingRight: 0, paddingBottom: 2 * CHOSEN_LIFT, paddingLeft: 0 };
const FILL = { flex: 1 };

function fitting([west, south, east, north]: Bounds, covered: MapViewProps['covered']): CameraStop {
  const { top, right, bottom, left } = paddingFor(covered);

  return {
    bounds: { ne: [east, north], sw: [west, south] },
    padding: { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
  };
}

export function MapboxView(props: MapViewProps): ReactNode {
  const { pins, PinSign } = props;
  const theme = useThemeName();
  const palette = usePalette();
  const loadingEvents = useLoadingWatch(props);
  const view = useRef<MapView>(null);
  const camera = useRef<Camera>(null);

  function fit(bounds: Bounds): void {
    // What is drawn over a still map does not glide with it.
    camera.current?.setCamera({
      ...fitting(bounds, props.covered),
      ...(props.still ? JUMP : GLIDE),
    });
  }

  // There is no camera before the first layout. It then starts from its default settings.
  const follow = useEffectEvent(fit);
  useEffect(() => follow(props.bounds), [props.bounds]);

  function tapMarkers(source: ShapeSource, touched: Feature[], finger: Spot): void {
    const map: TappedMap = {
      markersIn: async (cluster, count) =>
        ((await source.getClusterLeaves(cluster, count, 0)) as FeatureCollection).features,
      centreOn: ({ lat, lng }) =>
        camera.current?.setCamera({ centerCoordinate: [lng, lat], padding: LIFTED, ...GLIDE }),
      fit,
      choose: (routeIds) => props.onChoose?.(routeIds),
    };

    void answerTap(map, touched, finger);
  }

  function tapGround({ geometry }: Feature<Point>): void {
    const [lng = 0, lat = 0] = geometry.coordinates;

    props.onChoose?.([]);
    props.onTap?.({ lat, lng });
  }

  const bottom = (props.covered?.bottom ?? 0) + 8;

  return (
    <MapView
      ref={view}
      style={FILL}
      styleURL={MAPBOX_STYLES[theme]}
      projection="mercator"
      scrollEnabled={!props.still}
      zoomEnabled={!props.still}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left: 8 }}
      attributionPosition={{ bottom, left: 96 }}
      onPress={tapGround}
      onMapIdle={({ properties: { bounds } }) =>
        props.onRest?.([...bounds.sw, ...bounds.ne] as Bounds)
      }
      {...loadingEvents}
    >
      <Camera
        ref={camera}
        defaultSettings={fitting(props.bounds, props.covered)}
        minZoomLevel={ZOOM_LIMITS.min}
        maxZoomLevel={ZOOM_LIMITS.max}
      />
      {overlaysFor(props, palette, FONTS).map((overlay) => (
        <MapboxOverlay
          key={overlay.id}
          overlay={overlay}
          onTap={overlay.id === MARKERS_ID ? tapMarkers : undefined}
        />
      ))}
      {PinSign &&
        pins?.map((pin, index) => (
          <MarkerView key={index} coordinate={[pin.lng, pin.lat]} allowOverlap pointerEvents="none">
            <PinSign {...pin} />
          </MarkerView>
        ))}
    </MapView>
  );
}
