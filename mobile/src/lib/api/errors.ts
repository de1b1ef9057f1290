import { errorSchema } from '@cengia/core/api';
import { NOT_BACK_YET } from '@cengia/core/sync';
import { isAxiosError } from 'axios';

/** The code of a call to which no answer came from our server. */
export const UNREACHABLE = 'unreachable';

/** A call that did not succeed. */
export class ApiError extends Error {
  constructor(
    /** Null when no answer came from our server. */
    readonly status: number | null,
    readonly code: string,
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

/** An answer that is not in our format, such as a hut Wi-Fi's login page, counts as none. */
export function toApiError(error: unknown): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  const body = errorSchema.safeParse(response?.data).data;
  if (!response || !body) return new ApiError(null, UNREACHABLE, 'The server cannot be reached');

  const retryAfterMs = Number(response.headers['retry-after']) * 1000 || 0;

  return new ApiError(response.status, body.code, body.message, retryAfterMs);
}

/** Whether the server has turned the request itself down, so that asking again cannot help. */
export function isRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.status === null) return false;

  return error.status < 500 && ![401, 408, 429].includes(error.status);
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

/** Whether a write lacks what another member's phone may yet give a restored server back. */
export function isNotBackYet(error: unknown): boolean {
  return error instanceof ApiError && error.code === NOT_BACK_YET;
}
