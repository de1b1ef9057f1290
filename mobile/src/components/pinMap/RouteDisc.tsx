import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { WARNS_UP_TO } from '@/src/lib/map/markers';
import type { Cluster } from '@/src/lib/map/paper';
import { gradeColours, palettes } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

const HALF_TARGET = 22;
const SEVERAL = { fill: palettes.light.ink, text: palettes.light.inverse };

interface Props {
  cluster: Cluster;
  onPress: (cluster: Cluster) => void;
}

/** A route's grade or a cluster's count, as the Map tab draws them. */
export function RouteDisc({ cluster, onPress }: Props): ReactNode {
  const { x, y, radius, routes } = cluster;
  const { t } = useTranslation();
  const { sky } = usePalette();

  const lone = routes.length === 1 ? routes[0] : null;
  const { fill, text } = lone ? gradeColours[lone.grade] : SEVERAL;
  const warns = routes.length <= WARNS_UP_TO && routes.some((each) => each.closed || each.hazard);

  return (
    <Touch
      aria-label={
        lone ? `${lone.name}, K${lone.grade}` : t('search.count', { count: routes.length })
      }
      className="absolute h-11 w-11 items-center justify-center"
      style={{ left: x - HALF_TARGET, top: y - HALF_TARGET }}
      onPress={() => onPress(cluster)}
    >
      <View
        className="items-center justify-center rounded-full"
        style={{
          width: 2 * radius,
          height: 2 * radius,
          backgroundColor: fill,
          borderColor: lone?.climbed ? sky : SEVERAL.text,
          borderWidth: lone?.climbed ? 3 : 1.5,
        }}
      >
        <Text
          variant="digits"
          allowFontScaling={false}
          className="font-figure"
          style={{ color: text }}
        >
          {lone ? `K${lone.grade}` : routes.length}
        </Text>
      </View>
      {warns && (
        <View className="absolute right-0.5 top-0.5 h-4 w-4 items-center justify-center rounded-full bg-alarm">
          <Text variant="digits" tone="inverse" allowFontScaling={false} className="font-figure">
            !
          </Text>
        </View>
      )}
    </Touch>
  );
}
