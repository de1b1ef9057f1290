import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/src/lib/i18n/lookUp';

/** Better words for a failure, or nothing to keep the usual ones. */
export type Explain = (failure: unknown) => string | undefined;

interface Attempts {
  /** Gives true if the work went through. */
  attempt: (work: () => Promise<unknown>, explain?: Explain) => Promise<boolean>;
  /** Why the latest attempt failed, for a `FieldError`. */
  error: string | null;
  setError: (message: string | null) => void;
}

/** For a call that is never queued: the member waits for it, and reads why if it fails. */
export function useAttempt(): Attempts {
  const { t } = useTranslation();
  const [error, setError] = useState<string | null>(null);

  async function attempt(work: () => Promise<unknown>, explain?: Explain): Promise<boolean> {
    setError(null);

    try {
      await work();
      return true;
    } catch (failure) {
      setError(explain?.(failure) ?? describeError(t, failure));
      return false;
    }
  }

  return { attempt, error, setError };
}
