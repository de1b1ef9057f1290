import type { Route } from '@cengia/core/routes';
import { readGpx, type Track, TrackFault } from '@cengia/core/tracks';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { describeError } from '@/src/lib/i18n/lookUp';
import { fetchTrackText, type TrackText } from '@/src/lib/tracks/trackText';

/** A GPX file that has been checked, and the line in it. */
export type TrackFile = Track & TrackText;

export function useTrack(route: Route): UseQueryResult<TrackFile> {
  const { call, packs } = useRuntime();

  async function load(): Promise<TrackFile> {
    const file = await fetchTrackText(call, packs.store, route);

    return { ...file, ...readGpx(file.text) };
  }

  return useQuery({
    // The address changes whenever the line does, so the current track never goes stale.
    queryKey: ['track', route.gpxUrl],
    queryFn: route.gpxUrl ? load : skipToken,
    staleTime: ({ state }) => (state.data?.outdated ? 0 : Infinity),
    // With no signal it fails at once, where it would otherwise wait and leave the button spinning.
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });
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
