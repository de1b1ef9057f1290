import { ownRouteApi, type Proposal } from '@cengia/core/ownRoutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewRouteScreen } from '@/src/components/routeEditor/NewRouteScreen';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import type { CallApi } from '@/src/lib/api/client';
import { REMOTE } from '@/src/lib/api/queries';

/** The editor of a new route, filled in from a proposal. Saving it accepts the proposal. */
export function ProposedRouteScreen({ proposal }: { proposal: Proposal }): ReactNode {
  const { id, name, place, difficulty, gainM, altMaxM } = proposal;
  const { t } = useTranslation();
  const { queries } = useRuntime();

  async function accept(call: CallApi, routeId: string): Promise<void> {
    await call(ownRouteApi.decide, { params: { id }, body: { routeId } });
    void queries.invalidateQueries({ queryKey: [REMOTE] });
  }

  return (
    <NewRouteScreen
      draft={{ name, region: place ?? '', difficulty: difficulty ?? undefined, gainM, altMaxM }}
      onCreated={accept}
      caution={t('proposals.savingAccepts')}
    />
  );
}
