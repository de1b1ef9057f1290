import { randomUUID } from 'node:crypto';

import { type Correction, correctionApi, type NewCorrection } from '@cengia/core/corrections';
import type { FactChanges, NewRoute } from '@cengia/core/routes';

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
