import { useEffect } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

/** Typing in one field can mend another's error, so once there may be any, all are checked. */
export function useWholeFormCheck<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
): void {
  const { control, subscribe, trigger } = form;
  const { isSubmitted } = useFormState({ control });

  useEffect(() => {
    if (!isSubmitted) return undefined;

    return subscribe({ formState: { values: true }, callback: () => void trigger() });
  }, [isSubmitted, subscribe, trigger]);
}
