import { type Route, timeOnRoute } from '@cengia/core/routes';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import CableCar from 'lucide-react-native/icons/cable-car';
import Clock from 'lucide-react-native/icons/clock';
import Compass from 'lucide-react-native/icons/compass';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';
import type { Format } from '@/src/lib/i18n/format';

import { ClimbedNote } from './ClimbedNote';
import { DayWarnings } from './DayWarnings';
import { GradeTile } from './GradeTile';
import { RouteWarnings } from './RouteWarnings';

function Fact({ icon, value }: { icon: LucideIcon; value: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon as={icon} tone="faint" size={13} />
      <Text variant="digits" tone="faint">
        {value}
      </Text>
    </View>
  );
}

/** The day's time, or else the ferrata's under its own name. */
function timeText(t: TFunction, format: Format, route: Route): string | null {
  const { dayMin: minutes, estimated } = route;

  if (minutes !== null) {
    const time = format.timeOnRoute({ minutes, estimated: estimated.includes('dayMin') });

    return t('guide.dayShort', { time });
  }

  const onRoute = timeOnRoute(route);

  return onRoute && t('guide.cableShort', { time: format.timeOnRoute(onRoute) });
}

function Facts({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const { dayMin, aspect, usesLift, estimated } = route;
  const time = timeText(t, format, route);

  // The ascent is of the same stretch as the time beside it.
  const ascent = dayMin === null ? 'gainM' : 'dayAscentM';
  const ascentM = route[ascent];
  if (!time && ascentM === null && !aspect && !usesLift) return null;

  const marked = (fact: string, value: string): string =>
    format.marked(value, estimated.includes(fact));

  return (
    <View className="flex-row flex-wrap gap-x-2.5">
      {time !== null && <Fact icon={Clock} value={time} />}
      {ascentM !== null && (
        <Fact icon={TrendingUp} value={marked(ascent, format.metres(ascentM))} />
      )}
      {aspect && <Fact icon={Compass} value={marked('aspect', t(`guide.aspect.${aspect}`))} />}
      {usesLift && <Fact icon={CableCar} value={t('guide.byLift')} />}
    </View>
  );
}

interface Props {
  route: Route;
  timesClimbed?: number;
  /** Follows the massif, such as "Same car park". */
  whereabouts?: string;
  /** Further lines under the figures. */
  children?: ReactNode;
}

/** Grade, name, massif, day and warnings, for a card that holds other controls beside them. */
export function RouteSummary({ route, timesClimbed, whereabouts, children }: Props): ReactNode {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <GradeTile grade={route.difficulty} />
      <View className="flex-1 gap-0.5">
        <Text variant="name">{route.name}</Text>
        <Text variant="small" tone="faint" className="text-[13px] leading-[17px]">
          {[route.massif ?? route.region, whereabouts].filter(Boolean).join(' · ')}
        </Text>
        <Facts route={route} />
        <RouteWarnings route={route} />
        <DayWarnings route={route} />
        <ClimbedNote times={timesClimbed} />
        {children}
      </View>
    </View>
  );
}

interface RowProps extends Props {
  onPress?: () => void;
  /** Stands at the row's end, such as a distance. */
  end?: ReactNode;
}

export function RouteRow({ onPress, end, ...summary }: RowProps): ReactNode {
  return (
    <Card className="flex-row items-center p-3" onPress={onPress}>
      <RouteSummary {...summary} />
      {end}
    </Card>
  );
}
