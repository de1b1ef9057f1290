import type { Route } from '@cengia/core/routes';
import type { TFunction } from 'i18next';

import type { Draft } from '@/src/lib/sync/draft';

export interface ExportContext {
  t: TFunction;
  locale: string;
  routes: ReadonlyMap<string, Route>;
  now: Date;
}

/** Turns a member's records, unsent changes included, into the text of a file. */
export type Exporter = (draft: Draft, context: ExportContext) => Promise<string>;
