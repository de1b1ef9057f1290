import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PinMapScreen } from '@/src/components/pinMap/PinMapScreen';
import { TrackFacts } from '@/src/components/tracks/TrackFacts';
import { useRouteDrawing } from '@/src/hooks/map/useRouteDrawing';

export function RouteMapScreen({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const drawing = useRouteDrawing(route);

  return (
    <PinMapScreen
      {...drawing}
      title={route.name}
      label={t('pinMap.ofRoute')}
      footer={<TrackFacts route={route} />}
    />
  );
}
