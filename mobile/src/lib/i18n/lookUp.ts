import type { ParseKeys, TFunction } from 'i18next';

import { ApiError } from '../api/errors';
import { areas } from './text';

/** Text that any area may hold: `refusal.<code>` for the server's errors, `write.<kind>` for the queue. */
export function fromAnyArea(t: TFunction, key: string, otherwise: string): string {
  const keys = Object.keys(areas).map((area) => `${area}.${key}` as ParseKeys);

  return t(keys, { defaultValue: '{{otherwise}}', otherwise });
}

/** An error in words. A refusal that this release does not know keeps the server's message. */
export function describeError(t: TFunction, error: unknown): string {
  if (!(error instanceof ApiError)) return t('common.refusal.unknown');

  return fromAnyArea(t, `refusal.${error.code}`, error.message);
}
