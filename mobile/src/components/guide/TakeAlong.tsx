import { type Waypoint, waypointsOf } from '@cengia/core/guide';
import type { Route } from '@cengia/core/routes';
import Car from 'lucide-react-native/icons/car';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaveRouteRow } from '@/src/components/packs/SaveRouteRow';
import { ActionRow } from '@/src/components/ui/ActionRow';
import { usePacks } from '@/src/hooks/packs/usePacks';
import { useShareGpx } from '@/src/hooks/routes/useShareGpx';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { openInMapApp } from '@/src/lib/device/mapApp';
import { showToast } from '@/src/store/toasts';

function Drive({ route, carPark }: { route: Route; carPark: Waypoint }): ReactNode {
  const { kind, name, altM } = carPark;
  const { t } = useTranslation();
  const format = useFormat();

  const { pin, fact, ...look } =
    kind === 'parking'
      ? {
          icon: Car,
          label: name ? t('pinMap.drive', { place: name }) : t('pinMap.driveUnnamed'),
          fact: altM !== null && t('pinMap.atHeight', { height: format.metres(altM) }),
          pin: t('route.parking.pin', { name: route.name }),
        }
      : {
          icon: CircleQuestionMark,
          label: t('pinMap.nearest'),
          fact: t('pinMap.unconfirmed'),
          pin: t('pinMap.pin.nearest_parking'),
        };

  function open(): void {
    openInMapApp(carPark, pin).catch(() => showToast(t('route.parking.noMapApp'), 'error'));
  }

  const detail = [t('pinMap.opensMapApp'), fact].filter(Boolean).join(' · ');

  return <ActionRow {...look} leaves detail={detail} onPress={open} />;
}

function SendPoints({ route, waypoints }: { route: Route; waypoints: Waypoint[] }): ReactNode {
  const { t } = useTranslation();
  const shareGpx = useShareGpx(route);

  return (
    <ActionRow
      leaves
      icon={MapPinned}
      label={t('pinMap.send')}
      detail={t('pinMap.asGpx', { count: waypoints.length })}
      onPress={shareGpx}
    />
  );
}

/** The ways to take a route along: to the car's map, to a watch, and out of signal. */
export function TakeAlong({ route }: { route: Route }): ReactNode {
  const waypoints = waypointsOf(route);
  const carPark = waypoints.find(({ kind }) => kind === 'parking' || kind === 'nearest_parking');
  const isSaved = usePacks().some(({ routeIds }) => routeIds.includes(route.id));

  return (
    <View>
      {carPark && <Drive route={route} carPark={carPark} />}
      {route.startKnown && <SendPoints route={route} waypoints={waypoints} />}
      {!isSaved && <SaveRouteRow route={route} />}
    </View>
  );
}
