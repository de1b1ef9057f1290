import type { Route } from '@cengia/core/routes';
import { heightProfileOf, lengthOf } from '@cengia/core/tracks';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Note } from '@/src/components/ui/Note';
import { Placeholders } from '@/src/components/ui/Placeholders';
import { Text } from '@/src/components/ui/Text';
import { type TrackFile, useTrack, useTrackFailure } from '@/src/hooks/routes/useTrack';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { HeightChart } from './HeightChart';
import { TRACK_MAP_HEIGHT, TrackMap } from './TrackMap';

/** A line on a map is shorter than the climb, but one far shorter has stretches missing. */
const WHOLE_TRACK_SHARE = 0.7;

function TrackFrame({ length, children }: { length?: string; children: ReactNode }): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center justify-between">
        <Text role="heading" variant="label">
          {t('tracks.title')}
        </Text>
        <Text variant="digits">{length}</Text>
      </View>
      {children}
    </Card>
  );
}

function LoadedTrack({ route, track }: { route: Route; track: TrackFile }): ReactNode {
  const { segments, creditsOsm, edition } = track;
  const { t } = useTranslation();
  const format = useFormat();
  const lengthM = lengthOf(segments);
  const profile = heightProfileOf(segments);
  const isPartial = lengthM < (route.lengthM ?? 0) * WHOLE_TRACK_SHARE;

  return (
    <TrackFrame length={format.distance(lengthM)}>
      <TrackMap segments={segments} />
      {profile && <HeightChart profile={profile} lengthM={lengthM} />}
      {edition !== route.gpxUrl && (
        <Note icon={CloudAlert} tone="rust" text={t('packs.olderTrack')} />
      )}
      {isPartial && <Note icon={TriangleAlert} tone="rust" text={t('tracks.partial')} />}
      {segments.length > 1 && (
        <Note icon={Unlink} text={t('tracks.pieces', { pieces: segments.length })} />
      )}
      {creditsOsm && (
        <Text variant="caption" tone="faint">
          {t('tracks.osmCredit')}
        </Text>
      )}
    </TrackFrame>
  );
}

export function TrackCard({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const describeFailure = useTrackFailure();
  const { data: track, error, refetch } = useTrack(route);

  if (!route.gpxUrl) return null;
  if (track) return <LoadedTrack key={track.edition} route={route} track={track} />;

  return (
    <TrackFrame>
      {!error && <Placeholders count={1} height={TRACK_MAP_HEIGHT} />}
      {error && <Note icon={online ? CloudAlert : CloudOff} text={describeFailure(error)} />}
      {error && online && <Button label={t('common.retry')} onPress={refetch} />}
    </TrackFrame>
  );
}
