const PREFIX = 'photo-';

/** A photo's name in the member's folder. It follows from the id, so no path is ever stored. */
export function photoFileName(photoId: string): string {
  return `${PREFIX}${photoId}.jpg`;
}

export function isPhotoFile(name: string): boolean {
  return name.startsWith(PREFIX);
}
