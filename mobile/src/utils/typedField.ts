import { z } from 'zod';

/** Gives nothing for text that it cannot read. */
type Reader<Value> = (text: string) => Value | null | undefined;

/** A field whose text is read as a value. Text that cannot be read gets the message. */
export function requiredField<Value>(
  read: Reader<Value>,
  message: string,
): z.ZodType<Value, string> {
  return z.string().transform((input, { issues }) => {
    const value = read(input);
    if (value !== null && value !== undefined) return value;

    issues.push({ code: 'custom', input, message });

    return z.NEVER;
  });
}

/** The same, but blank is null. */
export function typedField<Value>(
  read: Reader<Value>,
  message: string,
): z.ZodType<Value | null, string> {
  return z
    .string()
    .transform((typed) => (typed.trim() === '' ? null : typed))
    .pipe(requiredField(read, message).nullable());
}
