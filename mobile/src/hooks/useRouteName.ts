import { useTranslation } from 'react-i18next';

import { useCatalogue } from './useCatalogue';

/** Names a route, even one that is newer than this phone's catalogue. */
export function useRouteName(): (routeId: string) => string {
  const { t } = useTranslation();
  const { byId } = useCatalogue();

  return (routeId) => byId.get(routeId)?.name ?? t('logbook.unsyncedRoute');
}
