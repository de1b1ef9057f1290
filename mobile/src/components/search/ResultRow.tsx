import type { Route } from '@cengia/core/routes';
import { metresBetween, type Spot } from '@cengia/core/search';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RouteRow } from '@/src/components/route/RouteRow';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

interface Props {
  route: Route;
  timesClimbed?: number;
  position: Spot | null;
}

export function ResultRow({ route, timesClimbed, position }: Props): ReactNode {
  const format = useFormat();

  return (
    <RouteRow
      route={route}
      timesClimbed={timesClimbed}
      end={
        position && (
          <Text variant="digits" tone="faint">
            {format.distance(metresBetween(position, route))}
          </Text>
        )
      }
      onPress={() => router.push(`/route/${route.id}`)}
    />
  );
}
