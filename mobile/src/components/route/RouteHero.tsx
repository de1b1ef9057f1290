import { durationsOf } from '@cengia/core/checkins';
import type { Route } from '@cengia/core/routes';
import { dayFigures } from '@cengia/core/wording';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SourcedFigures } from '@/src/components/guide/SourcedFigures';
import { MassifLink } from '@/src/components/massif/MassifLink';
import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { Text } from '@/src/components/ui/Text';
import { useLogbook, useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { ClimbedNote } from './ClimbedNote';
import { DayWarnings } from './DayWarnings';
import { GradeTile } from './GradeTile';
import { RouteTags } from './RouteTags';

function OwnClimbs({ route, times }: { route: Route; times: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const last = useLogbook()?.find(({ routeId }) => routeId === route.id);
  const day = last && format.climbDate(last);
  const { totalMin } = durationsOf(last?.times ?? null);

  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <ClimbedNote times={times} />
      {day && (
        <Text variant="small" tone="sky" className="text-[13px] leading-[18px]">
          {t('guide.lastClimb', { count: times, day })}
          {totalMin !== null && `, ${t('guide.inTime', { time: format.minutes(totalMin) })}`}
        </Text>
      )}
    </View>
  );
}

export function RouteHero({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const timesClimbed = useTimesClimbed().get(route.id);

  return (
    <Card>
      <Contours seed={route.id} />

      <View className="flex-row items-center gap-3">
        <GradeTile grade={route} size={52} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {route.name}
          </Text>
          <MassifLink route={route} />
        </View>
      </View>

      <SourcedFigures route={route} figures={dayFigures(t, format, route)} />
      <RouteTags route={route} />
      <DayWarnings route={route} />
      {timesClimbed !== undefined && <OwnClimbs route={route} times={timesClimbed} />}
    </Card>
  );
}
