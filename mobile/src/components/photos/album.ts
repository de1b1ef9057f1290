import { router } from 'expo-router';

/** The photos that the viewer swipes through. With no field set they are all the member's own. */
export interface AlbumName {
  routeId?: string;
  userId?: string;
  checkInId?: string;
}

export function openPhoto(id: string, album: AlbumName): void {
  router.push({ pathname: '/photo/[id]', params: { id, ...album } });
}
