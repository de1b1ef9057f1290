import { gradeText } from '@cengia/core/grades';
import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/src/components/ui/MenuSheet';
import { useGradeScale } from '@/src/hooks/ui/useGradeScale';

interface RouteChoice {
  /** They outlast `open`, so that the sheet keeps its rows as it slides away. */
  offered: Route[];
  open: boolean;
  offer: (routeIds: string[]) => void;
  close: () => void;
}

function openRoute({ id }: Route): void {
  router.push(`/route/${id}`);
}

/** A tap on one route opens it. Several on one spot are offered in a `RouteChooser`. */
export function useRouteChoice(routes: readonly Route[]): RouteChoice {
  const [offered, setOffered] = useState<Route[]>([]);
  const [open, setOpen] = useState(false);

  function offer(routeIds: string[]): void {
    const tapped = routes.filter(({ id }) => routeIds.includes(id));
    if (tapped.length < 2) return tapped.forEach(openRoute);

    setOffered(tapped);
    setOpen(true);
  }

  return { offered, open, offer, close: () => setOpen(false) };
}

export function RouteChooser({ offered, open, close }: RouteChoice): ReactNode {
  const { t } = useTranslation();
  const scale = useGradeScale();

  return (
    <MenuSheet
      open={open}
      title={t('search.count', { count: offered.length })}
      onClose={close}
      choices={offered.map((route) => ({
        icon: MapPin,
        label: `${gradeText(route, scale)} · ${route.name}`,
        onPress: () => openRoute(route),
      }))}
    />
  );
}
