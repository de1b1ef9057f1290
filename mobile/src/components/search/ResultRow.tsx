import type { Route } from '@cengia/core/routes';
import { isBounded, metresBetween, type Spot } from '@cengia/core/search';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteRow } from '@/src/components/route/RouteRow';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { useFinder } from '@/src/store/finder';

/** Filters and order go by the ferrata's own figures, which the day's would seem to contradict. */
function OwnFigures({ route: { gainM, altMaxM } }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const figures = [
    gainM !== null && `+${format.metres(gainM)}`,
    altMaxM !== null && `${t('route.top')} ${format.metres(altMaxM)}`,
  ].filter(Boolean);
  if (figures.length === 0) return null;

  return <Text variant="caption">{t('guide.ferrataAlone', { figures: figures.join(' · ') })}</Text>;
}

interface Props {
  route: Route;
  timesClimbed?: number;
  position: Spot | null;
}

export function ResultRow({ route, timesClimbed, position }: Props): ReactNode {
  const format = useFormat();
  const byOwnFigures = useFinder(
    ({ filters, order }) => order === 'gain' || [filters.gainM, filters.altMaxM].some(isBounded),
  );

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
    >
      {byOwnFigures && <OwnFigures route={route} />}
    </RouteRow>
  );
}
