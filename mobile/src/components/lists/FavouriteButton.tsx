import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';

export function FavouriteButton(_props: { route: Route; shape?: 'round' | 'square' }): ReactNode {
  return null;
}
