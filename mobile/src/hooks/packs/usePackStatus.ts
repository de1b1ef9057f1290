import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { usePreference } from '@/src/hooks/runtime/usePreference';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { useServices } from '@/src/hooks/runtime/useServices';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { catalogueSyncedAt } from '@/src/lib/catalogue/catalogue';
import { bytesOf, checkedAtOf, type PartStatus, partStatusesOf } from '@/src/lib/packs/inventory';

import { useIsJustNow } from './useIsJustNow';
import { usePacks } from './usePacks';

export interface PackStatus {
  /** All is on the phone when it is `saved`, and `ready` if the server has just confirmed it. */
  phase: 'ready' | 'saved' | 'checking' | 'saving' | 'waiting' | 'stopped';
  /** A route that is newer than the phone's catalogue has no parts yet. */
  routes: { routeId: string; partStatuses: PartStatus[]; whole: boolean }[];
  /** From 0 to 1, counted in parts. */
  share: number;
  bytes: number;
  checkedAt?: string;
  failure: unknown;
  mapFailed: boolean;
}

/** How much of these routes is on the phone, and what is being done about the rest. */
export function usePackStatus(routeIds: string[]): PackStatus {
  const { packs } = useRuntime();
  const { mapPacks } = useServices();
  const { byId } = useCatalogue();
  const { parts } = useStore(packs.store.summary);
  const { running, asked, unchecked, failure } = useStore(packs.activity);
  const maps = useStore(packs.maps.activity);
  const [syncedAt] = usePreference(catalogueSyncedAt);
  const online = useOnline();

  const routes = routeIds.map((routeId) => {
    const route = byId.get(routeId);
    const partStatuses = route ? partStatusesOf(route, parts, mapPacks.available) : [];
    const whole = route !== undefined && partStatuses.every(({ state }) => state !== 'missing');

    return { routeId, partStatuses, whole };
  });

  const all = routes.flatMap(({ partStatuses }) => partStatuses);
  const savedCount = all.filter(({ state }) => state === 'saved').length;
  const { fetching } = maps;
  const underWay = fetching && routeIds.includes(fetching.routeId) ? fetching.share : 0;

  const isWhole = routes.every(({ whole }) => whole);
  const checkedAt = isWhole ? checkedAtOf(all, syncedAt) : undefined;
  const isChecked = useIsJustNow(checkedAt) && !unchecked && savedCount === all.length;

  function phase(): PackStatus['phase'] {
    if (isWhole && asked > 0) return 'checking';
    if (isWhole) return isChecked ? 'ready' : 'saved';
    if (!online) return 'waiting';

    return running || maps.running || asked > 0 ? 'saving' : 'stopped';
  }

  return {
    phase: phase(),
    routes,
    share: isWhole ? 1 : (savedCount + underWay) / Math.max(1, all.length),
    bytes: bytesOf(all),
    checkedAt,
    failure,
    mapFailed: maps.failed,
  };
}

/** The routes and the size of all packs, in words. A route in two packs counts once. */
export function usePacksTotal(): string {
  const { t } = useTranslation();
  const format = useFormat();
  const routeIds = [...new Set(usePacks().flatMap((pack) => pack.routeIds))];
  const { bytes } = usePackStatus(routeIds);
  if (routeIds.length === 0) return t('packs.empty');

  return t('packs.total', { count: routeIds.length, size: format.bytes(bytes) });
}
