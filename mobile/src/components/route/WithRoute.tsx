import type { Route } from '@cengia/core/routes';
import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';

import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { RemoteStatus } from '@/src/components/ui/Remote';
import { Screen } from '@/src/components/ui/Screen';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';

interface Props {
  id: string;
  screen: ComponentType<{ route: Route }>;
}

/** Shows a screen about the route that a link names or that it was merged into, or "Not found". */
export function WithRoute({ id, screen: RouteView }: Props): ReactNode {
  const { call, catalogue } = useRuntime();
  const { byId } = useCatalogue();
  const route = byId.get(byId.get(id)?.mergedInto ?? id);

  // A link can name a route that was added since this phone last synced.
  const lookUp = useQuery({
    queryKey: ['routeLookUp', id],
    queryFn: () => catalogue.sync(call).then(() => null),
    enabled: !route,
    retry: false,
  });

  if (route) return <RouteView route={route} />;
  if (lookUp.isSuccess && !lookUp.isFetching) return <NotFoundScreen />;

  return (
    <Screen>
      <RemoteStatus alone query={lookUp} />
    </Screen>
  );
}
