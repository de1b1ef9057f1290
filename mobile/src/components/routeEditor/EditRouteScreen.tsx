import { type Route, routeApi } from '@cengia/core/routes';
import type { ReactNode } from 'react';

import { Retirement } from './Retirement';
import { RouteEditor } from './RouteEditor';
import { TrackUpload } from './TrackUpload';

export function EditRouteScreen({ route }: { route: Route }): ReactNode {
  return (
    <RouteEditor
      route={route}
      request={(call, { changes }) =>
        call(routeApi.edit, { params: { id: route.id }, body: changes })
      }
    >
      <TrackUpload route={route} />
      <Retirement route={route} />
    </RouteEditor>
  );
}
