import { type OwnRecord, parseRecord, type RecordType, syncApi } from '@cengia/core/sync';

import type { TestMember } from './testServer';

/** The records of one type that a new phone of the member would get. */
export async function recordsOf<Type extends RecordType>(
  member: TestMember,
  type: Type,
  cursor = '0',
): Promise<OwnRecord<Type>[]> {
  const { items, next } = await member.call(syncApi.pull, { query: { cursor } });
  const records = items
    .filter((change) => change.type === type && change.record !== null)
    .map(({ record }) => parseRecord(type, record));

  return next === null ? records : [...records, ...(await recordsOf(member, type, next))];
}
