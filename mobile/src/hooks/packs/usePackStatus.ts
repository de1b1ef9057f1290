import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { useServices } from '@/src/hooks/runtime/useServices';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { bytesOf, type PartStatus, partStatusesOf, savedAtOf } from '@/src/lib/packs/inventory';

import { usePacks } from './usePacks';

export interface PackStatus {
  phase: 'ready' | 'saving' | 'waiting' | 'stopped';
  /** A route that is newer than the phone's catalogue has no parts yet. */
  routes: { routeId: string; partStatuses: PartStatus[]; whole: boolean }[];
  /** From 0 to 1, counted in parts. */
  share: number;
  bytes: number;
  savedAt?: string;
  failure: unknown;
}

/** How much of these routes is on the phone, and what is being done about the rest. */
export function usePackStatus(routeIds: string[]): PackStatus {
  const { packs } = useRuntime();
  const { mapPacks } = useServices();
  const { byId } = useCatalogue();
  const { parts } = useStore(packs.store.summary);
  const { fetching, failure } = useStore(packs.activity);
  const online = useOnline();

  const routes = routeIds.map((routeId) => {
    const route = byId.get(routeId);
    const partStatuses = route ? partStatusesOf(route, parts, mapPacks.available) : [];
    const whole = route !== undefined && partStatuses.every(({ state }) => state !== 'missing');

    return { routeId, partStatuses, whole };
  });

  const all = routes.flatMap(({ partStatuses }) => partStatuses);
  const savedCount = all.filter(({ state }) => state === 'saved').length;
  const underWay = fetching && routeIds.includes(fetching.routeId) ? fetching.share : 0;

  function phase(): PackStatus['phase'] {
    if (savedCount === all.length && routes.every(({ whole }) => whole)) return 'ready';
    if (!online) return 'waiting';

    return fetching ? 'saving' : 'stopped';
  }

  return {
    phase: phase(),
    routes,
    share: Math.min(1, (savedCount + underWay) / Math.max(1, all.length)),
    bytes: bytesOf(all),
    savedAt: savedAtOf(all),
    failure,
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
