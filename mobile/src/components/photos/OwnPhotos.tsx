import type { ReactNode } from 'react';

export function OwnPhotos(): ReactNode {
  return null;
}
