/** One send and five retries. */
export const MAX_ATTEMPTS = 6;

const FIRST_WAIT_MS = 2000;
const LONGEST_WAIT_MS = 60_000;

/** How long to wait after so many failures in a row: 2, 4, 8, 16 and 32 s, then a minute. */
export function backoffMs(failures: number): number {
  return Math.min(FIRST_WAIT_MS * 2 ** (failures - 1), LONGEST_WAIT_MS);
}
