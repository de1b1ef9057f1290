import { metresToNearest, type Spot } from '@cengia/core/distance';
import type { Route } from '@cengia/core/routes';
import { isBounded, reasonsFor, type RouteMatches } from '@cengia/core/search';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WallSunNote } from '@/src/components/plan/WallSunNote';
import { RouteRow } from '@/src/components/route/RouteRow';
import { Text } from '@/src/components/ui/Text';
import { useFinderDay } from '@/src/hooks/search/useClimber';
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

/** The other name or the place that a route was found by. Empty where its row shows why. */
export function reasonText(t: TFunction, route: Route, words: RouteMatches['words']): string {
  return reasonsFor(route, words)
    .map(({ kind, text }) => t(`search.reason.${kind}`, { text }))
    .join(' · ');
}

function SunOnTheDay({ route }: { route: Route }): ReactNode {
  return <WallSunNote route={route} date={useFinderDay()} from={null} until={null} />;
}

function Approach({ route: { approachMin, estimated } }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  if (approachMin === null) return null;

  const time = format.marked(format.minutes(approachMin), estimated.includes('approachMin'));

  return <Text variant="caption">{`${t('search.filter.approachMin')}: ${time}`}</Text>;
}

interface Props {
  route: Route;
  timesClimbed?: number;
  /** Its distance counts from the nearest of these. */
  from: readonly Spot[];
  reason: string;
}

/** A route's row, with whatever it was found or filtered by that a row does not show. */
export function ResultRow({ route, timesClimbed, from, reason }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { gainM, altMaxM, approachMin, light } = useFinder(({ filters }) => filters);
  const byGain = useFinder(({ order }) => order === 'gain');
  const distance = from.length > 0 ? format.distance(metresToNearest(route, from)) : undefined;

  return (
    <RouteRow
      route={route}
      timesClimbed={timesClimbed}
      whereabouts={distance && t('guide.away', { distance })}
      onPress={() => router.push(`/route/${route.id}`)}
    >
      {reason !== '' && (
        <Text variant="caption" tone="pine" className="font-strong">
          {reason}
        </Text>
      )}
      {(byGain || isBounded(gainM) || isBounded(altMaxM)) && <OwnFigures route={route} />}
      {isBounded(approachMin) && <Approach route={route} />}
      {light && <SunOnTheDay route={route} />}
    </RouteRow>
  );
}
