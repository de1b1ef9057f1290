import type { Route } from '@cengia/core/routes';
import { readGpx, type Track } from '@cengia/core/tracks';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchTrackText } from '../lib/tracks/trackText';
import { useRuntime } from './useRuntime';

/** A GPX file that has been checked, and the line in it. */
interface TrackFile extends Track {
  text: string;
}

export function useTrack(route: Route): UseQueryResult<TrackFile> {
  const runtime = useRuntime();

  async function load(): Promise<TrackFile> {
    const text = await fetchTrackText(runtime, route);

    return { text, ...readGpx(text) };
  }

  return useQuery({
    // The address changes whenever the line does, so a loaded track never goes stale.
    queryKey: ['track', route.gpxUrl],
    queryFn: route.gpxUrl ? load : skipToken,
    staleTime: Infinity,
    // With no signal it fails at once, where it would otherwise wait and leave the button spinning.
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });
}
