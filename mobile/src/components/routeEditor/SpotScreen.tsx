import { metresBetween, type Spot } from '@cengia/core/distance';
import type { Route } from '@cengia/core/routes';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinMapScreen } from '@/src/components/pinMap/PinMapScreen';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { Button } from '@/src/components/ui/Button';
import { Text } from '@/src/components/ui/Text';
import { useRouteDrawing } from '@/src/hooks/map/useRouteDrawing';
import { useFormat } from '@/src/hooks/ui/useFormat';
import type { MapLine } from '@/src/lib/services/map';
import { type SpotRequest, useSpotRequest } from '@/src/store/spotRequest';
import { goBack } from '@/src/utils/goBack';

/** In degrees, about 500 m. A view of the whole day would be too coarse to set a spot on. */
const REACH = 0.005;

function frameAround({ lat, lng }: Spot): Spot[] {
  return [
    { lat: lat - REACH, lng },
    { lat: lat + REACH, lng },
  ];
}

function Picker({
  title,
  pin,
  others,
  lines,
  ...request
}: SpotRequest & { lines?: MapLine[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [spot, setSpot] = useState(request.spot);
  const moved = spot && request.spot ? metresBetween(spot, request.spot) : 0;

  function finish(): void {
    if (spot) request.onPick(spot);
    goBack();
  }

  return (
    <PinMapScreen
      title={title}
      label={t('pinMap.ofRoute')}
      pins={spot ? [{ ...pin, ...spot }, ...others] : others}
      lines={lines}
      // A tap must not move the map under the finger.
      frame={request.spot ? frameAround(request.spot) : others}
      onTap={setSpot}
      footer={
        <>
          {spot && (
            <Text variant="digits" aria-live="polite" className="text-center">
              {format.coordinates(spot)}
              {moved > 0 &&
                ` · ${t('routeForm.onMap.moved', { distance: format.distance(moved) })}`}
            </Text>
          )}
          <Text variant="small" tone="faint" className="text-center">
            {t('routeForm.onMap.ask')}
          </Text>
          <Button kind="main" label={t('routeForm.onMap.use')} disabled={!spot} onPress={finish} />
        </>
      }
    />
  );
}

function PickerOnRoute(request: SpotRequest & { route: Route }): ReactNode {
  return <Picker {...request} lines={useRouteDrawing(request.route).lines} />;
}

/** Sets a position on the map, for the form that lies behind it. */
export function SpotScreen(): ReactNode {
  const request = useSpotRequest();
  if (!request) return <NotFoundScreen />;

  const { route } = request;

  return route ? <PickerOnRoute {...request} route={route} /> : <Picker {...request} />;
}
