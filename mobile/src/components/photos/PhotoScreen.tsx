import type { ReactNode } from 'react';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { useGallery, useMemberPhotos, useOwnPhotos } from '@/src/hooks/photos/usePhotos';

import type { AlbumName } from './album';
import { AlbumViewer } from './AlbumViewer';

function RouteAlbum({ id, routeId }: { id: string; routeId: string }): ReactNode {
  const { photos, query, cover } = useGallery(routeId);
  // A cover with few likes in all can be on a page that has not been loaded.
  const all = !cover || photos.some((photo) => photo.id === cover.id) ? photos : [cover, ...photos];

  return <AlbumViewer firstId={id} photos={all} query={query} />;
}

function MemberAlbum({ id, userId }: { id: string; userId: string }): ReactNode {
  return <AlbumViewer firstId={id} {...useMemberPhotos(userId)} />;
}

function OwnAlbum({ id, checkInId }: { id: string; checkInId?: string }): ReactNode {
  const photos = useOwnPhotos({ checkInId });

  return photos && <AlbumViewer firstId={id} photos={photos} />;
}

export function PhotoScreen({ id, album }: { id: string; album: AlbumName }): ReactNode {
  if (album.routeId) return <RouteAlbum id={id} routeId={album.routeId} />;
  if (album.userId) return <MemberAlbum id={id} userId={album.userId} />;

  return (
    <MembersOnly>
      <OwnAlbum id={id} checkInId={album.checkInId} />
    </MembersOnly>
  );
}
