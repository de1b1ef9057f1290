import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PinMap } from '@/src/components/pinMap/PinMap';
import { useRouteDrawing } from '@/src/hooks/map/useRouteDrawing';
import type { Position } from '@/src/lib/services/locator';

interface Props {
  route: Route;
  position: Position | null;
}

export function DayMap({ route, position }: Props): ReactNode {
  const { t } = useTranslation();
  const drawing = useRouteDrawing(route);

  return (
    <View className="flex-1 overflow-hidden rounded-xl border border-line">
      <PinMap key={route.id} label={t('day.view.map')} {...drawing} position={position} movable />
    </View>
  );
}
