import type { Route } from '@cengia/core/routes';
import { type RowFact, rowFacts } from '@cengia/core/wording';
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

import { ClimbedNote } from './ClimbedNote';
import { DayWarnings } from './DayWarnings';
import { GradeTile } from './GradeTile';
import { RouteWarnings } from './RouteWarnings';

const ICONS = { time: Clock, ascent: TrendingUp, aspect: Compass, lift: CableCar };

function Fact({ kind, text }: RowFact): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon as={ICONS[kind]} tone="faint" size={13} />
      <Text variant="digits" tone="faint">
        {text}
      </Text>
    </View>
  );
}

function Facts({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const facts = rowFacts(t, useFormat(), route);
  if (facts.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-x-2.5">
      {facts.map((fact) => (
        <Fact key={fact.kind} {...fact} />
      ))}
    </View>
  );
}

interface Props {
  route: Route;
  timesClimbed?: number;
  /** Stands for the massif, on a page that is about it. */
  place?: string;
  /** Follows the massif, such as "Same car park". */
  whereabouts?: string;
  /** Further lines under the figures. */
  children?: ReactNode;
}

/** Grade, name, massif, day and warnings, for a card that holds other controls beside them. */
export function RouteSummary({ route, timesClimbed, children, ...props }: Props): ReactNode {
  const { place = route.massif ?? route.region, whereabouts } = props;

  return (
    <View className="flex-1 flex-row items-center gap-3">
      <GradeTile grade={route} />
      <View className="flex-1 gap-0.5">
        <Text variant="name">{route.name}</Text>
        <Text variant="small" tone="faint" className="text-[13px] leading-[17px]">
          {[place, whereabouts].filter(Boolean).join(' · ')}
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
