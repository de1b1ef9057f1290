import { randomUUID } from 'node:crypto';

import { type Correction, correctionApi, type NewCorrection } from '@cengia/core/corrections';
import { type FactChanges, type NewRoute, routeApi } from '@cengia/core/routes';

import { TRIDENTINA } from './factories';
import type { TestMember } from './testServer';

export function aNewRoute(): NewRoute {
  return {
    id: randomUUID(),
    name: 'Test ferrata',
    country: 'IT',
    region: 'Veneto',
    lat: 46.5,
    lng: 11.8,
    difficulty: 3,
  };
}

export function aCorrection(changes: FactChanges = { durationMin: 135 }): NewCorrection {
  return { id: randomUUID(), routeId: TRIDENTINA.id, changes, note: null };
}

export function suggest(member: TestMember, changes?: FactChanges): Promise<Correction> {
  return member.call(correctionApi.create, { body: aCorrection(changes) });
}

/** From 1 November to 15 May, as checked on 1 October 2025. */
export async function closeEveryWinter(moderator: TestMember): Promise<void> {
  const closure = { reason: 'Test winter', checkedOn: '2025-10-01', from: '11-01', until: '05-15' };

  await moderator.call(routeApi.edit, { params: TRIDENTINA, body: { closure } });
}
