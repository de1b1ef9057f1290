import { randomUUID } from 'node:crypto';

import { type Import, importApi, type NewImport } from '@cengia/core/imports';

import type { TestMember } from './testServer';

export function beginImport(
  { call }: Pick<TestMember, 'call'>,
  changes: Partial<NewImport> = {},
): Promise<Import> {
  return call(importApi.create, { body: { id: randomUUID(), name: 'climbs.csv', ...changes } });
}
