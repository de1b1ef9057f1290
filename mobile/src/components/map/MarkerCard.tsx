import type { Route } from '@cengia/core/routes';
import { dayFigures } from '@cengia/core/wording';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FavouriteButton } from '@/src/components/lists/FavouriteButton';
import { ClimbedNote } from '@/src/components/route/ClimbedNote';
import { DayWarnings } from '@/src/components/route/DayWarnings';
import { GradeTile } from '@/src/components/route/GradeTile';
import { RouteWarnings } from '@/src/components/route/RouteWarnings';
import { Button } from '@/src/components/ui/Button';
import { Figure, Figures } from '@/src/components/ui/Figure';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useFormat } from '@/src/hooks/ui/useFormat';

interface Props {
  route: Route;
  timesClimbed?: number;
}

export function MarkerCard({ route, timesClimbed }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  const figures = dayFigures(t, format, route);
  const open = (): void => router.push(`/route/${route.id}`);

  return (
    <>
      <Touch className="flex-row items-center gap-3" onPress={open}>
        <GradeTile grade={route} size={48} />
        <View className="flex-1">
          <Text variant="name" className="text-[18px] leading-[23px]">
            {route.name}
          </Text>
          <Text variant="small" tone="faint">
            {`${route.massif ?? route.region} · ${t(`route.grade.k${route.difficulty}`)}`}
          </Text>
        </View>
      </Touch>

      {figures.length > 0 && (
        <Figures>
          {figures.map((figure) => (
            <Figure key={figure.label} {...figure} />
          ))}
        </Figures>
      )}

      <RouteWarnings route={route} />
      <DayWarnings route={route} />
      <ClimbedNote times={timesClimbed} />

      <View className="flex-row gap-2">
        <Button
          kind="main"
          className="flex-1"
          icon={ArrowRight}
          label={t('map.openRoute')}
          onPress={open}
        />
        <FavouriteButton route={route} shape="square" />
      </View>
    </>
  );
}
