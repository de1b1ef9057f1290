import { line } from 'd3-shape';
import type { MultiLineString, Position } from 'geojson';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/src/components/ui/Text';
import type { Bounds } from '@/src/lib/services/map';
import { usePalette } from '@/src/theme/usePalette';

const WIDTH = 300;
const HEIGHT = 160;
const MARGIN = 14;

/** The line's shape with north at the top, centred on the origin and as large as fits. */
function sketchPath(track: MultiLineString, [west, south, east, north]: Bounds): string {
  const middle = { lng: (west + east) / 2, lat: (south + north) / 2 };
  const narrowing = Math.cos((middle.lat * Math.PI) / 180);

  const scale = Math.min(
    (WIDTH - 2 * MARGIN) / ((east - west) * narrowing),
    (HEIGHT - 2 * MARGIN) / (north - south),
  );

  const draw = line<Position>(
    ([lng = 0]) => (lng - middle.lng) * narrowing * scale,
    ([, lat = 0]) => (middle.lat - lat) * scale,
  );

  return track.coordinates.map((piece) => draw(piece)).join('');
}

export function TrackSketch({
  track,
  bounds,
}: {
  track: MultiLineString;
  bounds: Bounds;
}): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();

  return (
    <View className="flex-1 p-2">
      <View aria-hidden className="flex-1">
        <Svg width="100%" height="100%" viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}>
          <Path
            d={sketchPath(track, bounds)}
            fill="none"
            stroke={palette.pine}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Text variant="caption" tone="faint" className="text-center">
        {t('tracks.noMap')}
      </Text>
    </View>
  );
}
