import { listApi, type ListWithItems } from '@cengia/core/lists';
import type { Route } from '@cengia/core/routes';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from '@/src/hooks/account/useAccount';
import { useIsJustNow } from '@/src/hooks/packs/useIsJustNow';
import { usePacks } from '@/src/hooks/packs/usePacks';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { usePreference } from '@/src/hooks/runtime/usePreference';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { useFilled, useRecordsSoFar } from '@/src/hooks/sync/useRecords';
import { useSyncStatus } from '@/src/hooks/sync/useSyncStatus';
import { hasStatus } from '@/src/lib/api/errors';
import { catalogueSyncedAt } from '@/src/lib/catalogue/catalogue';
import type { Collection, PageOf } from '@/src/lib/packs/copies';
import { editionOf, holds } from '@/src/lib/packs/inventory';
import type { PartName } from '@/src/lib/packs/tables';

import { joinPages, useRemote } from './useRemote';

interface Saved<Query> {
  query: Query;
  /** When a pack's copy was last known to be right. It is set only while that is in doubt. */
  savedAt?: string;
}

function useSavedAt(
  name: PartName,
  { data, error }: Pick<UseQueryResult, 'data' | 'error'>,
  currentEdition?: string,
): string | undefined {
  const { store } = useRuntime().packs;
  const info = useStore(store.summary, () => store.infoOf(name));
  const isHeld = usePacks().some((pack) => holds(pack, name));
  const [syncedAt] = usePreference(catalogueSyncedAt);
  const online = useOnline();

  const isConfirmed =
    info && syncedAt && info.edition === currentEdition && syncedAt > info.savedAt;
  const savedAt = isConfirmed ? syncedAt : info?.savedAt;
  const isLive = useIsJustNow(savedAt) && online && !error;

  return isHeld && data && !isLive ? savedAt : undefined;
}

/** True while the member's blocks are on their way, from the database or with a first pull. */
function useAwaitsBlocks(): boolean {
  const blocks = useRecordsSoFar('block');
  const isFilled = useFilled();
  const online = useOnline();
  const pullError = useSyncStatus('error');

  return !blocks || (!isFilled && online && !pullError);
}

/** A route's tips or conditions, from the phone first if it is saved. Blocked authors are in them. */
export function useSavedPages<Name extends Collection>(
  part: Name,
  route: Route,
): Saved<UseInfiniteQueryResult<PageOf<Name>>> {
  const { copies } = useRuntime().packs;
  const enabled = !useAwaitsBlocks();
  const query = useInfiniteQuery({ ...copies.pages(part, route.id), enabled, select: joinPages });
  const savedAt = useSavedAt({ part, subjectId: route.id }, query, editionOf(route, part));

  return { query, savedAt };
}

/** A list by its link, from the phone first if it is saved. */
export function useSharedList(id: string): Saved<UseQueryResult<ListWithItems>> {
  const query = useQuery(useRuntime().packs.copies.sharedList(id));
  const savedAt = useSavedAt({ part: 'sharedList', subjectId: id }, query);

  // One that guests may not read could be the member's own, and not yet on this phone.
  const mayBeOwn = useAccount() !== null && hasStatus(query.error, 403);
  const own = useRemote(listApi.get, mayBeOwn ? { params: { id } } : null);

  return mayBeOwn ? { query: own } : { query, savedAt };
}
