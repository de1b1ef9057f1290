import { randomUUID } from 'node:crypto';

import {
  type NewOwnClimb,
  type NewOwnRoute,
  type OwnClimb,
  ownClimbApi,
  type OwnRoute,
  ownRouteApi,
} from '@cengia/core/ownRoutes';

import type { TestMember } from './testServer';

type Caller = Pick<TestMember, 'call'>;

export function addOwnRoute(
  { call }: Caller,
  changes: Partial<NewOwnRoute> = {},
): Promise<OwnRoute> {
  return call(ownRouteApi.create, { body: { id: randomUUID(), name: 'Test gorge', ...changes } });
}

export function climbOwnRoute(
  { call }: Caller,
  route: { id: string },
  changes: Partial<NewOwnClimb> = {},
): Promise<OwnClimb> {
  const body = { id: randomUUID(), ownRouteId: route.id, date: '2024-07-06', ...changes };

  return call(ownClimbApi.create, { body });
}
