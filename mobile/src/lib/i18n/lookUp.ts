import type { ParseKeys, TFunction } from 'i18next';

import { ApiError } from '@/src/lib/api/errors';
import type { WriteName } from '@/src/lib/sync/kinds';

import { areas } from './text';

/** Text that any area may hold: `refusal.<code>` for the server's errors, `write.<kind>` for the queue. */
export function fromAnyArea(t: TFunction, key: string, otherwise: string): string {
  const keys = Object.keys(areas).map((area) => `${area}.${key}` as ParseKeys);

  return t(keys, { defaultValue: '{{otherwise}}', otherwise });
}

/** A refusal that this release does not know keeps the server's message. */
export function describeRefusal(
  t: TFunction,
  { code, message }: Pick<ApiError, 'code' | 'message'>,
): string {
  return fromAnyArea(t, `refusal.${code}`, message);
}

/** A failure whose message is already written for the member, in their language. */
export class ExplainedError extends Error {}

export function describeError(t: TFunction, error: unknown): string {
  if (error instanceof ExplainedError) return error.message;
  if (!(error instanceof ApiError)) return t('common.refusal.unknown');

  return describeRefusal(t, error);
}

export function writeName(t: TFunction, kind: WriteName): string {
  return fromAnyArea(t, `write.${kind}`, kind);
}
