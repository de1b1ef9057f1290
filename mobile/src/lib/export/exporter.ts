import type { Route } from '@cengia/core/routes';
import type { TFunction } from 'i18next';

import type { SharedFile } from '@/src/lib/services/share';
import type { Draft } from '@/src/lib/sync/draft';

export interface ExportContext {
  t: TFunction;
  locale: string;
  apiUrl: string;
  routes: ReadonlyMap<string, Route>;
  now: Date;
}

/** Turns a member's records, unsent changes included, into a file. */
export type Exporter = (draft: Draft, context: ExportContext) => Promise<SharedFile>;
