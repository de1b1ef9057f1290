import { append } from '@cengia/core/collections';
import { latestFirst } from '@cengia/core/days';
import { type Photo, photoApi, type SharedPhoto } from '@cengia/core/photos';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '@/src/hooks/account/useAccount';
import { useBlocks } from '@/src/hooks/community/useBlocks';
import { useRemotePages } from '@/src/hooks/remote/useRemote';
import { useMe, useRecords } from '@/src/hooks/sync/useRecords';

/** Processing takes a moment, and the next routine sync is a minute away. */
const ASK_AGAIN_AFTER_MS = [1000, 3000, 8000, 20_000];

export type ShownPhoto = SharedPhoto & { featured?: boolean };

export interface Album {
  photos: ShownPhoto[];
  query: UseInfiniteQueryResult;
}

function useSyncWhileProcessing(photos: Photo[] = []): void {
  const account = useAccount();
  const processing = photos.filter(({ status, mediaId }) => status === 'pending' && mediaId).length;

  useEffect(() => {
    if (processing === 0) return;

    const timers = ASK_AGAIN_AFTER_MS.map((ms) => setTimeout(() => void account?.sync.soon(), ms));

    return () => timers.forEach(clearTimeout);
  }, [account, processing]);
}

/** The member's photos, unsent ones included: newest first, or a check-in's as they were added. */
export function useOwnPhotos(
  only: { routeId?: string; checkInId?: string } = {},
): ShownPhoto[] | undefined {
  const { routeId, checkInId } = only;
  const author = useMe();
  const records = useRecords('photo');
  const likes = useRecords('photoLike');

  const liked = new Set(likes?.map(({ photoId }) => photoId));
  const newestFirst = records
    ?.filter((photo) => routeId === undefined || photo.routeId === routeId)
    .filter((photo) => checkInId === undefined || photo.checkInId === checkInId)
    .sort(latestFirst(({ createdAt, id }) => createdAt + id));

  useSyncWhileProcessing(newestFirst);
  if (!author || !newestFirst || !likes) return undefined;

  const photos = newestFirst.map((photo) => ({ ...photo, author, liked: liked.has(photo.id) }));

  return checkInId === undefined ? photos : photos.reverse();
}

/** Each check-in's photos as they were added. Call it once for a list, not in each row. */
export function usePhotosByCheckIn(): ReadonlyMap<string, ShownPhoto[]> {
  const newestFirst = useOwnPhotos();

  const albums = new Map<string, ShownPhoto[]>();

  for (const photo of [...(newestFirst ?? [])].reverse()) {
    if (photo.checkInId) append(albums, photo.checkInId, photo);
  }

  return albums;
}

/** A route's gallery as the server last sent it, with what the member has added or deleted since. */
export function useGallery(routeId: string): Album & { cover?: ShownPhoto } {
  const memberId = useAccount()?.id;
  const { isBlocked } = useBlocks();
  const query = useRemotePages(photoApi.gallery, { params: { id: routeId }, query: {} });
  const own = useOwnPhotos({ routeId });

  const stays = ({ id, userId }: Photo): boolean =>
    own && userId === memberId
      ? own.some((photo) => photo.id === id && photo.status !== 'private')
      : !isBlocked(userId);

  // By id, since a photo that loses a like between two pages comes on both.
  const listed = new Map(query.data?.items.map((photo) => [photo.id, photo]));
  const unlisted = own?.filter(({ id }) => !listed.has(id)) ?? [];

  const photos = [
    ...unlisted.filter(({ status }) => status === 'pending' || status === 'failed'),
    ...[...listed.values()].filter(stays),
    ...unlisted.filter(({ status }) => status === 'visible').reverse(),
  ];

  const { cover: chosen } = query.data ?? {};
  const cover =
    chosen && stays(chosen) ? chosen : photos.find(({ status }) => status === 'visible');

  return { photos, query, cover };
}

export function useMemberPhotos(userId: string): Album {
  const query = useRemotePages(photoApi.ofMember, { params: { id: userId }, query: {} });

  return { photos: query.data?.items ?? [], query };
}

/** A photo's likes, with the member's own as this phone has it. */
export function useLikes(photo: ShownPhoto): { liked: boolean; count: number } {
  const liked = useRecords('photoLike')?.some(({ photoId }) => photoId === photo.id) ?? photo.liked;

  return { liked, count: photo.likeCount - Number(photo.liked) + Number(liked) };
}
