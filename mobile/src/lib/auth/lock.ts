import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { Preference } from '@/src/lib/db/preferences';
import type { Biometrics, PromptOutcome, PromptRequest } from '@/src/lib/services/biometrics';

const LOCK_AFTER_MS = 5 * 60_000;

/**
 * - `off`: there is no lock.
 * - `open`: the member has one, and is in.
 * - `shut`: the unlock screen is showing.
 * - `aside`: a guest has the app, while a locked account waits on the phone.
 */
export type Lock = 'off' | 'open' | 'shut' | 'aside';

/** The unlock screen asks, then offers a retry, and then the other ways in. */
export type UnlockStep = 'ask' | 'retry' | 'signIn';

/** Not in the member's database, which opens after it is read, nor in the keychain, which outlives the app. */
export const membersWithLock: Preference<string[]> = {
  key: 'membersWithLock',
  scope: 'device',
  schema: z.array(z.string()),
  initial: [],
};

export function stepAfter(step: UnlockStep, outcome: PromptOutcome): UnlockStep {
  if (outcome === 'failed') return 'signIn';
  if (outcome === 'cancelled') return step === 'ask' ? 'retry' : 'signIn';

  return step;
}

/** A clock that was turned back says nothing of how long it was, so that locks too. */
export function wasAwayTooLong(leftAt: number, now: number): boolean {
  return now < leftAt || now - leftAt >= LOCK_AFTER_MS;
}

const prompting = new Mutex();

/** The system shows one prompt at a time, so a second is turned away and the first goes on. */
export async function promptAlone(
  biometrics: Biometrics,
  request: PromptRequest,
): Promise<PromptOutcome> {
  if (prompting.isLocked()) return 'interrupted';

  return await prompting.runExclusive(() => biometrics.prompt(request));
}
