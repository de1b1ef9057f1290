import type { ReactNode } from 'react';

export function MemberPhotos(_props: { userId: string }): ReactNode {
  return null;
}
