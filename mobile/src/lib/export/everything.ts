import { localDay } from '@cengia/core/days';
import { mediaPath } from '@cengia/core/photos';
import { isRecordType, recordSchemas } from '@cengia/core/sync';

import { unsentWrites } from '@/src/lib/sync/queue';

import type { ExportContext, Exporter } from './exporter';

/** Adds what an id stands for, so that the file can be read without the app. */
function explained(record: Record<string, unknown>, { apiUrl, routes }: ExportContext): object {
  const { routeId, mediaId } = record;

  return {
    ...record,
    routeName: routeId ? routes.get(String(routeId))?.name : undefined,
    mediaUrl: mediaId ? apiUrl + mediaPath(String(mediaId), 'full') : undefined,
  };
}

/** Every record by its type, as screens show it, and the writes that the server does not have yet. */
export const everythingAsJson: Exporter = async (draft, context) => {
  const records: Record<string, object[]> = {};

  for (const type of Object.keys(recordSchemas).filter(isRecordType)) {
    records[type] = (await draft.all(type)).map((record) => explained(record, context));
  }

  const queue = await unsentWrites(draft);
  const unsent = queue.map(({ kind, payload, state, createdAt }) => ({
    kind,
    payload,
    state,
    createdAt,
  }));

  return {
    name: `cengia-data-${localDay(context.now)}.json`,
    text: JSON.stringify({ exportedAt: context.now, records, unsent }, null, 2),
    mimeType: 'application/json',
    uti: 'public.json',
  };
};
