import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { RemoteStatus } from '@/src/components/ui/Remote';
import { Screen } from '@/src/components/ui/Screen';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';

/** A link can name what was added since this phone last synced, so "Not found" waits for a sync. */
export function NotInCatalogue({ id }: { id: string }): ReactNode {
  const { call, catalogue } = useRuntime();

  const lookUp = useQuery({
    queryKey: ['routeLookUp', id],
    queryFn: () => catalogue.sync(call).then(() => null),
    retry: false,
  });

  if (lookUp.isSuccess && !lookUp.isFetching) return <NotFoundScreen />;

  return (
    <Screen>
      <RemoteStatus alone query={lookUp} />
    </Screen>
  );
}
