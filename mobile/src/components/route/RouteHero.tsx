import { type Route, timeOnRoute } from '@cengia/core/routes';
import Info from 'lucide-react-native/icons/info';
import Star from 'lucide-react-native/icons/star';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotRecorded } from '@/src/components/corrections/NotRecorded';
import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { Figure, Figures } from '@/src/components/ui/Figure';
import { Tag } from '@/src/components/ui/Tag';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { ClimbedNote } from './ClimbedNote';
import { GradeLegend } from './GradeLegend';
import { GradeTile } from './GradeTile';

function RouteFigure({
  route,
  ...figure
}: { route: Route } & ComponentProps<typeof Figure>): ReactNode {
  return (
    <Figure
      {...figure}
      missing={<NotRecorded route={route} topic="figures" fact={figure.label} />}
    />
  );
}

/** The range, or the one end of it that is known under that end's own name. */
function Altitude({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const { altMinM, altMaxM } = route;
  const known = [altMinM, altMaxM].filter((metres) => metres !== null);
  const oneEnd = altMaxM === null ? 'route.lowest' : 'route.top';
  const value = known.map((metres) => format.number(metres)).join('–') || null;

  return (
    <RouteFigure
      route={route}
      label={t(known.length === 1 ? oneEnd : 'route.altitude')}
      value={value}
      unit="m"
    />
  );
}

export function RouteHero({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const timesClimbed = useTimesClimbed().get(route.id);
  const [legendOpen, setLegendOpen] = useState(false);

  const time = timeOnRoute(route);
  const gradeName = t(`route.grade.k${route.difficulty}`);

  return (
    <Card>
      <Contours seed={route.id} />

      <View className="flex-row items-center gap-3">
        <GradeTile grade={route.difficulty} size={52} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {route.name}
          </Text>
          <Text variant="small" tone="faint">
            {[route.massif, route.region].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>

      <View className="gap-1">
        <Figures>
          <RouteFigure
            route={route}
            label={t('route.onRoute')}
            value={time && format.timeOnRoute(time)}
          />
          <RouteFigure
            route={route}
            label={t('route.gain')}
            value={route.gainM === null ? null : format.number(route.gainM)}
            unit="m"
          />
          <Altitude route={route} />
        </Figures>
        <Text variant="caption" tone="faint">
          {t('route.figuresScope')}
        </Text>
      </View>

      <View className="flex-row flex-wrap items-center gap-1.5">
        <Touch
          aria-label={`${gradeName}. ${t('route.legend.title')}`}
          className="-my-2.5 py-2.5"
          onPress={() => setLegendOpen(true)}
        >
          <Tag icon={Info} label={gradeName} />
        </Touch>
        {route.avgRating !== null && (
          <Tag
            icon={Star}
            tone="rust"
            label={`${format.number(route.avgRating, 1)} (${format.number(route.ratingCount)})`}
          />
        )}
        {route.lengthM !== null && (
          <Tag label={t('route.long', { length: format.metres(route.lengthM) })} />
        )}
        {route.features.map((feature) => (
          <Tag key={feature} label={t(`route.feature.${feature}`)} />
        ))}
      </View>

      <ClimbedNote times={timesClimbed} />
      <GradeLegend open={legendOpen} onClose={() => setLegendOpen(false)} />
    </Card>
  );
}
