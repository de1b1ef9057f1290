import type { Route } from '@cengia/core/routes';
import { heightProfileOf, lengthOf } from '@cengia/core/tracks';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import RouteIcon from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { Note } from '@/src/components/ui/Note';
import { type TrackFile, useTrack, useTrackFailure } from '@/src/hooks/routes/useTrack';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { HeightChart } from './HeightChart';

/** A line on a map is shorter than the climb, but one far shorter has stretches missing. */
const WHOLE_TRACK_SHARE = 0.7;

interface Props {
  route: Route;
  /** Adds the height profile, where the line has heights. */
  charted?: boolean;
}

function LoadedTrack({ route, charted, track }: Props & { track: TrackFile }): ReactNode {
  const { segments, creditsOsm, edition } = track;
  const { t } = useTranslation();
  const format = useFormat();
  const lengthM = lengthOf(segments);
  const profile = charted && heightProfileOf(segments);
  const isPartial = lengthM < (route.lengthM ?? 0) * WHOLE_TRACK_SHARE;
  const name = t(creditsOsm ? 'tracks.osmCredit' : 'tracks.title');

  return (
    <>
      <Note icon={RouteIcon} text={`${name} · ${format.distance(lengthM)}`} />
      {edition !== route.gpxUrl && (
        <Note icon={CloudAlert} tone="rust" text={t('packs.olderTrack')} />
      )}
      {isPartial && <Note icon={TriangleAlert} tone="rust" text={t('tracks.partial')} />}
      {segments.length > 1 && (
        <Note icon={Unlink} text={t('tracks.pieces', { pieces: segments.length })} />
      )}
      {profile && <HeightChart profile={profile} lengthM={lengthM} />}
    </>
  );
}

/** What to know of the line on a route's map, or why there is none. */
export function TrackFacts({ route, charted }: Props): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const describeFailure = useTrackFailure();
  const { data: track, error, refetch } = useTrack(route);

  if (!route.gpxUrl) return <Note icon={Info} text={t('pinMap.noLine')} />;
  if (track)
    return <LoadedTrack key={track.edition} route={route} charted={charted} track={track} />;
  if (!error) return <Note icon={RouteIcon} text={t('pinMap.loadingLine')} />;

  return (
    <>
      <Note icon={online ? CloudAlert : CloudOff} text={describeFailure(error)} />
      {online && <Button label={t('common.retry')} onPress={refetch} />}
    </>
  );
}
