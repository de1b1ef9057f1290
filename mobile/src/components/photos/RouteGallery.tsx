import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';

export function RouteGallery(_props: { route: Route }): ReactNode {
  return null;
}
