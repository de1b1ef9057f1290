/**
 * A request that the server understood and will not carry out. A rule answers 403, 404, 409, 410
 * or 422: phones read 401, 408 and 429 as "not now", and send the write again.
 */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** For one that lasts only so long. Phones then send the write again by themselves. */
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function notFound(): Refusal {
  return new Refusal(404, 'not_found', 'Not found');
}

export function notAllowed(): Refusal {
  return new Refusal(403, 'not_allowed', 'You are not allowed to do this');
}

export function idTaken(): Refusal {
  return new Refusal(409, 'id_taken', "This id belongs to another member's record");
}

export function alreadyDeleted(): Refusal {
  return new Refusal(410, 'deleted', 'This has been deleted');
}

/** The row, or a 404. */
export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw notFound();

  return row;
}
