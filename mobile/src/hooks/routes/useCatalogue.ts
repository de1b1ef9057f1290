import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import type { RouteSet } from '@/src/lib/catalogue/catalogue';

export function useCatalogue(): RouteSet {
  return useStore(useRuntime().catalogue.routes);
}

/** Names a route, even one that is newer than this phone's catalogue. */
export function useRouteName(): (routeId: string) => string {
  const { t } = useTranslation();
  const { byId } = useCatalogue();

  return (routeId) => byId.get(routeId)?.name ?? t('logbook.unsyncedRoute');
}
