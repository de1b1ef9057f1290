import { massifsOf } from '@cengia/core/massifs';
import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';

/** Where a route lies. It opens the massif, where the route is in one. */
export function MassifLink({ route }: { route: Route }): ReactNode {
  const massif = massifsOf(useCatalogue().listed).byRouteId.get(route.id);
  const place = [route.massif, route.region].filter(Boolean).join(' · ');

  if (!massif) {
    return (
      <Text variant="small" tone="faint">
        {place}
      </Text>
    );
  }

  return (
    <Touch
      className="-mb-2 -mt-[17px] pb-2 pt-[17px]"
      onPress={() => router.push(`/massif/${massif.id}`)}
    >
      <Text variant="small" tone="faint">
        <Text variant="smallStrong" tone="pine">
          {route.massif}
        </Text>
        {` · ${route.region}`}
      </Text>
    </Touch>
  );
}
