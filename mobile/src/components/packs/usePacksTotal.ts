import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { usePacks } from '../../hooks/usePacks';
import { usePackStatus } from '../../hooks/usePackStatus';

/** The routes and the size of all packs, in words. A route in two packs counts once. */
export function usePacksTotal(): string {
  const { t } = useTranslation();
  const format = useFormat();
  const routeIds = [...new Set(usePacks().flatMap((pack) => pack.routeIds))];
  const { bytes } = usePackStatus(routeIds);
  if (routeIds.length === 0) return t('packs.empty');

  return t('packs.total', { count: routeIds.length, size: format.bytes(bytes) });
}
