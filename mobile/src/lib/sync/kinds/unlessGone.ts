import { hasStatus, isNotBackYet } from '@/src/lib/api/errors';

/** For a write about another member or their post: if that is gone, nothing is left to do. */
export async function unlessGone(sending: Promise<unknown>): Promise<void> {
  try {
    await sending;
  } catch (error) {
    if (!hasStatus(error, 404) || isNotBackYet(error)) throw error;
  }
}
