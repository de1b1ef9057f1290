import { parseKnown } from '@cengia/core/api';
import { conditionApi } from '@cengia/core/conditions';
import { listApi } from '@cengia/core/lists';
import { tipApi } from '@cengia/core/tips';
import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { hashKey, type QueryKey, type QueryState } from '@tanstack/react-query';
import { z } from 'zod';

import { REMOTE } from '@/src/lib/api/queries';

import type { PackStore } from './store';
import type { PartName, SavedPart } from './tables';

/** Of a route's tips or conditions, a pack keeps this many of the newest pages. */
export const MOST_PAGES = 5;

const PREFIX = 'part';

/** How the key of every such query begins. */
export const COPIES = [REMOTE, 'copy'];

function pagesOf(page: z.ZodObject): z.ZodType {
  return z.object({
    pages: z.array(page.extend({ edition: z.string().nullable() })).min(1),
    pageParams: z.array(z.string().nullable()),
  });
}

export const savedTrackSchema = z.object({ edition: z.string(), text: z.string() });

const SHAPES = {
  conditions: pagesOf(conditionApi.ofRoute.reply),
  tips: pagesOf(tipApi.ofRoute.reply),
  track: savedTrackSchema,
  sharedList: listApi.get.reply.extend({ edition: z.string() }),
  map: z.never(),
};

/** A reply, with the edition that the phone knew of when it asked. */
export type Dated<Reply> = Reply & { edition: string | null };

type Copy = Dated<object> | { pages: Dated<{ next: string | null }>[] };

/** Null for pages that stop short of what a pack keeps. */
export function editionIn(data: unknown): string | null {
  const copy = data as Copy | undefined;
  if (!copy || !('pages' in copy)) return copy?.edition ?? null;

  const isWhole = copy.pages.length >= MOST_PAGES || copy.pages.at(-1)?.next === null;

  return isWhole ? (copy.pages[0]?.edition ?? null) : null;
}

export function queryKeyOf({ subjectId, part }: PartName): QueryKey {
  return [...COPIES, { subjectId, part }];
}

export function nameIn(queryKey: QueryKey): PartName {
  return queryKey.at(-1) as PartName;
}

/** The persister's key is its prefix, a hyphen and the query's key as JSON. */
function nameAt(storageKey: string): PartName {
  return nameIn(JSON.parse(storageKey.slice(PREFIX.length + 1)) as QueryKey);
}

function serialize({ queryKey, state }: PersistedQuery): SavedPart {
  const content = JSON.stringify(state.data);

  return {
    ...nameIn(queryKey),
    edition: editionIn(state.data),
    bytes: new TextEncoder().encode(content).length,
    savedAt: new Date(state.dataUpdatedAt).toISOString(),
    content,
  };
}

function deserialize(saved: SavedPart): PersistedQuery {
  const queryKey = queryKeyOf(saved);
  const data = parseKnown<unknown>(SHAPES[saved.part], JSON.parse(saved.content));
  const state = { data, dataUpdatedAt: Date.parse(saved.savedAt), errorUpdatedAt: 0 } as QueryState;

  return { queryKey, queryHash: hashKey(queryKey), buster: '', state };
}

export type Persister = ReturnType<typeof createQueryPersister>;

/** Writes a query to the database after each fetch, and reads it from there first, if it is held. */
export function createPersister(store: PackStore, isHeld: (name: PartName) => boolean): Persister {
  return createQueryPersister<SavedPart>({
    prefix: PREFIX,
    maxAge: Infinity,
    serialize,
    deserialize,
    storage: {
      getItem: (key) => (isHeld(nameAt(key)) ? store.readPart(nameAt(key)) : null),
      setItem: (_key, saved) => isHeld(saved) && store.putPart(saved),
      removeItem: (key) => store.dropPart(nameAt(key)),
    },
  });
}
