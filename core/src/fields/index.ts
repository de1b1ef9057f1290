import { z } from 'zod';

import { tidyName, tidyText } from './tidy';

export { civil } from './offensive';
export { tidyName };

/** A record's id: a UUID that the phone makes, so that it can be saved with no signal. */
export const recordId = z.uuid().toLowerCase();

/** On what has come back from an export: the import that brought it, and whose undoing takes it away. */
export const importId = recordId.nullish();

/** A route's id: a stable slug such as `it-brigata-tridentina`. */
export const routeId = z.string().min(1).max(100);

/** A calendar day, `YYYY-MM-DD`, with no time zone to shift it. */
export const day = z.iso.date();

/** It has no message of its own, which a form would show in place of its translated one. */
export function dayFromYear(minimum: number): typeof day {
  return day.check(({ value: input, issues }) => {
    if (input >= String(minimum)) return;

    issues.push({ code: 'too_small', origin: 'year', minimum, inclusive: true, input });
  });
}

/** An instant in UTC, as `Date.toISOString` writes it. Such strings sort by time. */
export const instant = z.iso.datetime();

export const rating = z.int().min(1).max(5);

/** Any id in a path is well formed: one that names nothing is "Not found", not a bad request. */
export const pathId = z.string().toLowerCase();

export const idParams = z.object({ id: pathId });

/** Counts as the limits do: code points, once the text is tidied. */
export function textLength(value: string): number {
  return Array.from(tidyText(value)).length;
}

function limited(tidied: z.ZodString, minimum: number, maximum: number): z.ZodString {
  return tidied
    .check(({ value: input, issues }) => {
      const { length } = Array.from(input);
      const limit = { origin: 'string', inclusive: true, input };

      if (length < minimum) issues.push({ code: 'too_small', minimum, ...limit });
      if (length > maximum) issues.push({ code: 'too_big', maximum, ...limit });
    })
    .meta({ minLength: minimum, maxLength: maximum });
}

/** Text that a person types, with limits that form and server count alike. */
export function text(minimum: number, maximum: number): z.ZodString {
  return limited(z.string().overwrite(tidyText), minimum, maximum);
}

/** The same for a name, which other members see in rows and headings. */
export function nameText(minimum: number, maximum: number): z.ZodString {
  return limited(z.string().overwrite(tidyName), minimum, maximum);
}

/** Text that may be left blank. Blank is stored as null. */
export function blankableText(maximum: number): z.ZodNullable<z.ZodString> {
  return text(0, maximum)
    .nullable()
    .overwrite((value) => (value === '' ? null : value));
}
