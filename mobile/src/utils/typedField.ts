import { z } from 'zod';

/** A typed figure. Blank is null, and text that cannot be read gets the message. */
export function typedField(
  read: (typed: string) => number | null | undefined,
  message: string,
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((typed) => (typed.trim() === '' ? null : (read(typed) ?? NaN)))
    .pipe(z.number(message).nullable());
}
