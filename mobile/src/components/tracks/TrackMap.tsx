import type { Segment } from '@cengia/core/tracks';
import type { MultiLineString } from 'geojson';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/src/hooks/runtime/useServices';
import { boundsAround } from '@/src/lib/map/framing';

import { TrackSketch } from './TrackSketch';

export const TRACK_MAP_HEIGHT = 200;

/** About 150 m, so that even a short line has some ground around it. */
const LEAST_REACH_DEGREES = 0.0015;

function geometryOf(segments: Segment[]): MultiLineString {
  const coordinates = segments.map((segment) => segment.map(({ lng, lat }) => [lng, lat]));

  return { type: 'MultiLineString', coordinates };
}

/** The line on a map, or on plain paper where the map cannot be drawn. */
export function TrackMap({ segments }: { segments: Segment[] }): ReactNode {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const [unavailable, setUnavailable] = useState(false);

  const line = {
    track: geometryOf(segments),
    bounds: boundsAround(segments.flat(), LEAST_REACH_DEGREES),
  };

  return (
    <View
      role="group"
      aria-label={t('tracks.map')}
      className="overflow-hidden rounded-lg border border-line bg-well"
      style={{ height: TRACK_MAP_HEIGHT }}
    >
      {unavailable ? (
        <TrackSketch {...line} />
      ) : (
        <MapView {...line} still onUnavailable={() => setUnavailable(true)} />
      )}
    </View>
  );
}
