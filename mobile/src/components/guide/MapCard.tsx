import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PinMap } from '@/src/components/pinMap/PinMap';
import { OfferRow } from '@/src/components/recordings/OfferRow';
import { TrackFacts } from '@/src/components/tracks/TrackFacts';
import { Card } from '@/src/components/ui/Card';
import { useRouteDrawing } from '@/src/hooks/map/useRouteDrawing';

import { TakeAlong } from './TakeAlong';

const MAP_HEIGHT = 250;

export function MapCard({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const drawing = useRouteDrawing(route);

  return (
    <Card className="gap-0 p-0">
      <PinMap
        {...drawing}
        label={t('pinMap.ofRoute')}
        height={MAP_HEIGHT}
        onExpand={() => router.push(`/route/${route.id}/map`)}
      />
      <View className="gap-2 border-t border-line px-3.5 py-2.5">
        <TrackFacts route={route} charted />
        <TakeAlong route={route} />
        <OfferRow route={route} />
      </View>
    </Card>
  );
}
