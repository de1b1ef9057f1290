import { randomUUID } from 'node:crypto';

import type { NewConditionReport } from '@cengia/core/conditions';

import { TRIDENTINA } from './factories';

export function aConditionReport(changes: Partial<NewConditionReport> = {}): NewConditionReport {
  return {
    id: randomUUID(),
    routeId: TRIDENTINA.id,
    date: '2025-07-12',
    conditions: ['wet_rock'],
    ...changes,
  };
}
