import { isRecordType, recordSchemas } from '@cengia/core/sync';

import { unsentWrites } from '@/src/lib/sync/queue';

import type { Exporter } from './exporter';

const FORMAT = 1;

/** Where in the archive a photo is. */
export function photoPath({ id, routeId }: { id: string; routeId: string }): string {
  return `photos/${encodeURIComponent(routeId)}/${encodeURIComponent(id)}.jpg`;
}

/** Every record by its type, as screens show it, and the writes that the server does not have yet. */
export const everythingAsJson: Exporter = async (draft, { routes, now }) => {
  const records: Record<string, object[]> = {};

  for (const type of Object.keys(recordSchemas).filter(isRecordType)) {
    records[type] = (await draft.all(type)).map((record) => ({
      ...record,
      // Other people's words. The member's own are under `groupNote` and `outingAnswer`.
      memberNotes: undefined,
      people: undefined,
      routeNames:
        'routeIds' in record ? record.routeIds.map((id) => routes.get(id)?.name) : undefined,
      routeName:
        'routeId' in record && record.routeId ? routes.get(record.routeId)?.name : undefined,
      file: 'mediaId' in record ? photoPath(record) : undefined,
    }));
  }

  const queue = await unsentWrites(draft);
  const unsent = queue.map(({ kind, payload, state, createdAt }) => ({
    kind,
    payload,
    state,
    createdAt,
  }));

  return JSON.stringify({ format: FORMAT, exportedAt: now, records, unsent }, null, 2);
};
