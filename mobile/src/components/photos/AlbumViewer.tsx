import { PAGE_SIZE } from '@cengia/core/api';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { RemoteStatus } from '@/src/components/ui/Remote';
import { Screen } from '@/src/components/ui/Screen';
import type { Album, ShownPhoto } from '@/src/hooks/photos/usePhotos';
import { goBack } from '@/src/utils/goBack';

import { PhotoViewer } from './PhotoViewer';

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

  // A page is kept ahead, so that most albums know their count from the first photo on.
  const ahead = current ? shown.length - shown.indexOf(current) : Infinity;
  const wantsMore = ahead <= PAGE_SIZE && query?.hasNextPage && !query.isFetching && !query.isError;
  const loadMore = query?.fetchNextPage;

  useEffect(() => {
    if (wantsMore) void loadMore?.();
  }, [wantsMore, loadMore]);

  function turn(index: number): void {
    setCurrentId(shown[index]?.id ?? currentId);
    if (query?.isError && !query.isFetching) void loadMore?.();
  }

  if (current) {
    // The viewer counts by position, so it starts afresh when a photo drops out.
    const dropped = order.length - shown.length;

    return (
      <PhotoViewer
        key={dropped}
        photos={shown}
        hasMore={query?.hasNextPage}
        current={current}
        onTurn={turn}
      />
    );
  }

  if (hasGone) return null;
  if (loaded) return <NotFoundScreen />;

  return (
    <Screen>
      <RemoteStatus query={query} />
    </Screen>
  );
}
