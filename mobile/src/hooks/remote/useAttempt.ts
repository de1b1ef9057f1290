import { useMutation, type UseMutationOptions } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/src/lib/i18n/lookUp';

export interface Attempts<Input> {
  /** Gives true if the work went through. It never rejects, so a button can wait for it. */
  attempt: (input: Input) => Promise<boolean>;
  /** Why the latest attempt failed, for a `FieldError`. */
  error: string | null;
}

/** A mutation that is never queued: the member waits for it, and reads why if it fails. */
export function useAttempt<Result, Input = void, Started = unknown>(
  options: UseMutationOptions<Result, Error, Input, Started>,
): Attempts<Input> {
  const { t } = useTranslation();
  const { mutateAsync, error } = useMutation(options);

  return {
    attempt: (input) =>
      mutateAsync(input).then(
        () => true,
        () => false,
      ),
    error: error && describeError(t, error),
  };
}
