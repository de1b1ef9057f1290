import type { Route } from '@cengia/core/routes';
import { readGpx, type Track, TrackFault } from '@cengia/core/tracks';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/src/hooks/account/useAccount';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { describeError } from '@/src/lib/i18n/lookUp';
import type { Dated } from '@/src/lib/packs/persister';

/** A GPX file that has been checked, the line in it, and the address that it came from. */
export type TrackFile = Track & Dated<{ text: string }>;

function withLine(file: Dated<{ text: string }>): TrackFile {
  return { ...file, ...readGpx(file.text) };
}

/** Whatever draws or exports a track gets it here. An older one stays until the new has arrived. */
export function useTrack(route: Route): UseQueryResult<TrackFile> {
  const { copies } = useRuntime().packs;
  // A change of member empties the cache, and the query must then be made again.
  useAccount();

  return useQuery({ ...copies.track(route.id), enabled: route.gpxUrl !== null, select: withLine });
}

/** Says why a track did not load. */
export function useTrackFailure(): (error: unknown) => string {
  const { t } = useTranslation();
  const online = useOnline();

  return (error) => {
    if (!online) return t('tracks.offline');

    return error instanceof TrackFault ? t('tracks.damaged') : describeError(t, error);
  };
}
