import { z } from 'zod';

/** Gives undefined for text that it cannot read. */
export type Reader<Value> = (text: string) => Value | undefined;

export function typed<Value>(read: Reader<Value>, message: string): z.ZodType<Value, string> {
  return z.string().transform((input, { issues }) => {
    const value = read(input);
    if (value !== undefined) return value;

    issues.push({ code: 'custom', input, message });

    return z.NEVER;
  });
}

export function orBlank<Value>(read: Reader<Value>): Reader<Value | null> {
  return (text) => (text.trim() === '' ? null : read(text));
}

export function listOf(schema: z.ZodType<string[]>): Reader<string[]> {
  return (text) => schema.safeParse(text.split(/[,;]/).filter((entry) => entry.trim())).data;
}
