import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

function describeIssue(t: TFunction, issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_small') {
    const count = Number(issue.minimum);
    if (issue.origin === 'year') return t('common.tooEarly', { year: count });

    return t(issue.origin === 'string' ? 'common.tooShort' : 'common.tooLow', { count });
  }

  if (issue.code === 'too_big') {
    const count = Number(issue.maximum);

    return t(issue.origin === 'string' ? 'common.tooLong' : 'common.tooHigh', { count });
  }

  if (issue.offensiveWord) return t('common.offensiveWord', { word: issue.offensiveWord });

  return t('common.notValid');
}

/** A form that is checked by the server's own schema, with its errors in the member's language. */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();

  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(t, issue) }),
  });
}
