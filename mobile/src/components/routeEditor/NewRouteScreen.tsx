import { routeApi } from '@cengia/core/routes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useNewId } from '@/src/hooks/sync/useNewId';
import type { CallApi } from '@/src/lib/api/client';
import type { RouteFormResult } from '@/src/lib/routeForm/schema';
import { changedFields } from '@/src/utils/changedFields';

import { RouteEditor } from './RouteEditor';

export function NewRouteScreen(): ReactNode {
  const id = useNewId();

  async function create(call: CallApi, { facts }: RouteFormResult): Promise<void> {
    const stored = await call(routeApi.create, { body: { id, ...facts } });

    // An earlier try may have arrived with its reply lost, and the form have changed since.
    const body = changedFields(stored, facts);
    if (Object.keys(body).length > 0) await call(routeApi.edit, { params: { id }, body });
  }

  return <RouteEditor id={id} request={create} onSaved={() => router.push(`/route/${id}`)} />;
}
