import { type Route, timeOnRoute } from '@cengia/core/routes';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Mountain from 'lucide-react-native/icons/mountain';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { ClimbedNote } from './ClimbedNote';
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

/** The figures that are known. With none, the place tells the route from its namesakes. */
function Facts({ route }: { route: Route }): ReactNode {
  const format = useFormat();
  const time = timeOnRoute(route);

  if (!time && route.gainM === null && route.altMaxM === null) {
    return (
      <Text variant="caption" tone="faint">
        {route.massif ?? route.region}
      </Text>
    );
  }

  return (
    <View className="flex-row flex-wrap gap-x-2.5">
      {time && <Fact icon={Clock} value={format.timeOnRoute(time)} />}
      {route.gainM !== null && <Fact icon={TrendingUp} value={format.metres(route.gainM)} />}
      {route.altMaxM !== null && <Fact icon={Mountain} value={format.metres(route.altMaxM)} />}
    </View>
  );
}

interface Props {
  route: Route;
  timesClimbed?: number;
  /** Further lines under the figures. */
  children?: ReactNode;
}

/** Grade, name, figures and warnings, for a card that holds other controls beside them. */
export function RouteSummary({ route, timesClimbed, children }: Props): ReactNode {
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <GradeTile grade={route.difficulty} />
      <View className="flex-1 gap-0.5">
        <Text variant="name">{route.name}</Text>
        <Facts route={route} />
        <RouteWarnings route={route} />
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
