import { TrackFault } from '@cengia/core/tracks';

import { Refusal } from '../../http/refusal';

/** What is wrong with a line is the answer to the request that brought it. */
export function asRefusal(error: unknown): unknown {
  return error instanceof TrackFault ? new Refusal(422, error.code, error.message) : error;
}

export function refusingFaults(work: () => unknown): void {
  try {
    work();
  } catch (error) {
    throw asRefusal(error);
  }
}
