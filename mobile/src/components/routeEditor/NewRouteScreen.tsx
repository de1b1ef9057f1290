import { type Route, routeApi } from '@cengia/core/routes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useNewId } from '@/src/hooks/forms/useNewId';
import type { CallApi } from '@/src/lib/api/client';
import type { RouteFormResult } from '@/src/lib/routeForm/schema';
import { changedFields } from '@/src/utils/changedFields';

import { RouteEditor } from './RouteEditor';

interface Props {
  /** What the form starts with. */
  draft?: Partial<Route>;
  /** A further call that belongs to saving it. */
  onCreated?: (call: CallApi, routeId: string) => Promise<unknown>;
  /** Says what that call does. */
  caution?: string;
}

export function NewRouteScreen({ draft, onCreated, caution }: Props): ReactNode {
  const id = useNewId();

  async function create(call: CallApi, { facts }: RouteFormResult): Promise<void> {
    const stored = await call(routeApi.create, { body: { id, ...facts } });

    // An earlier try may have arrived with its reply lost, and the form have changed since.
    const body = changedFields(stored, facts);
    if (Object.keys(body).length > 0) await call(routeApi.edit, { params: { id }, body });

    await onCreated?.(call, id);
  }

  return (
    <RouteEditor
      id={id}
      draft={draft}
      caution={caution}
      request={create}
      onSaved={() => router.push(`/route/${id}`)}
    />
  );
}
