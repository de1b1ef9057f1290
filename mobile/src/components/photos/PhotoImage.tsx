import { mediaPath, type MediaSize, type Photo } from '@cengia/core/photos';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAccount } from '@/src/hooks/account/useAccount';
import { useGuardedPhoto } from '@/src/hooks/photos/useGuardedPhoto';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useServices } from '@/src/hooks/runtime/useServices';
import { OWN } from '@/src/lib/api/queries';
import { photoFileName } from '@/src/lib/photos/fileName';

/** A photo that is still in a form has only an id. */
export type PhotoSource = Pick<Photo, 'id'> & Partial<Photo>;

/** The phone's own copy: null if there is none, and undefined until that is known. */
function useLocalCopy({ id, userId }: PhotoSource): string | null | undefined {
  const account = useAccount();
  const isOwn = account !== null && (userId ?? account.id) === account.id;

  const { data, isError } = useQuery({
    queryKey: [OWN, 'photoFile', id],
    queryFn: isOwn ? () => account.store.folder.uriOf(photoFileName(id)) : skipToken,
  });

  return isOwn && !isError ? data : null;
}

/** Covers its parent, whose ground shows until there is a picture. The parent gives the label. */
export function PhotoImage({ photo, size }: { photo: PhotoSource; size: MediaSize }): ReactNode {
  const { apiUrl } = useServices();
  const online = useOnline();
  const local = useLocalCopy(photo);
  const isGuarded = local === null && photo.status === 'private';
  const guarded = useGuardedPhoto(isGuarded ? photo.mediaId : undefined, size).data;

  const served = photo.status === 'visible' && photo.mediaId;
  const source = local === null && served ? apiUrl + mediaPath(served, size) : (local ?? guarded);
  if (!source) return null;

  return (
    <Image
      // An image tries once, so one that found no signal needs a fresh start.
      key={String(online)}
      accessibilityLabel=""
      source={source}
      cachePolicy={isGuarded ? 'none' : undefined}
      recyclingKey={photo.id}
      transition={150}
      style={StyleSheet.absoluteFill}
    />
  );
}
