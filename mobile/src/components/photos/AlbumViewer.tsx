import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { RemoteStatus } from '@/src/components/ui/Remote';
import { Screen } from '@/src/components/ui/Screen';
import type { Album, ShownPhoto } from '@/src/hooks/photos/usePhotos';
import { goBack } from '@/src/utils/goBack';

import { PhotoViewer } from './PhotoViewer';

const LOAD_MORE_WITHIN = 3;

interface Props {
  firstId: string;
  photos: ShownPhoto[];
  /** For photos that come from the server. */
  query?: Album['query'];
}

/** Ids in the order of their arrival, so that a like does not move a photo under the thumb. */
function useSteadyOrder(photos: ShownPhoto[]): string[] {
  const [known, setKnown] = useState<string[]>([]);
  const order = [...new Set([...known, ...photos.map(({ id }) => id)])];

  if (order.length > known.length) setKnown(order);

  return order;
}

/** Keeps the viewer's place while its photos are liked, loaded and deleted. */
export function AlbumViewer({ firstId, photos, query }: Props): ReactNode {
  const focused = useIsFocused();
  const order = useSteadyOrder(photos);
  const [currentId, setCurrentId] = useState(firstId);

  const byId = new Map(photos.map((photo) => [photo.id, photo]));
  const shown = order.flatMap((id) => byId.get(id) ?? []);
  const current = byId.get(currentId);
  // Signing in empties the cache, which must not look like a deletion.
  const loaded = !query || query.data !== undefined;
  const hasGone = loaded && !current && order.includes(currentId);

  useEffect(() => {
    if (hasGone && focused) goBack();
  }, [hasGone, focused]);

  function turn(index: number): void {
    setCurrentId(shown[index]?.id ?? currentId);

    const nearEnd = shown.length - index <= LOAD_MORE_WITHIN;
    if (nearEnd && query?.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  if (current) {
    // The viewer counts by position, so it starts afresh when a photo drops out.
    const dropped = order.length - shown.length;

    return <PhotoViewer key={dropped} photos={shown} current={current} onTurn={turn} />;
  }

  if (hasGone) return null;
  if (loaded) return <NotFoundScreen />;

  return (
    <Screen>
      <RemoteStatus query={query} />
    </Screen>
  );
}
