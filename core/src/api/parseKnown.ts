import type { z } from 'zod';

type Path = PropertyKey[];

/** A value outside a fixed set, or a kind that no branch of a union takes. */
function isUnknownValue(issue: z.core.$ZodIssue): boolean {
  return (
    issue.code === 'invalid_value' || (issue.code === 'invalid_union' && 'discriminator' in issue)
  );
}

/** The innermost item of a list on this path. It is empty where the path crosses no list. */
function itemOn(path: Path): Path {
  return path.slice(0, path.map((key) => typeof key).lastIndexOf('number') + 1);
}

function without(value: unknown, items: Path[]): unknown {
  if (items.length === 0) return value;

  const under = (key: PropertyKey): Path[] =>
    items.filter(([first]) => first === key).map((path) => path.slice(1));

  if (Array.isArray(value)) {
    return value.flatMap((item, index) =>
      under(index).some((path) => path.length === 0) ? [] : [without(item, under(index))],
    );
  }

  const fields = Object.entries(value as object);

  return Object.fromEntries(fields.map(([key, field]) => [key, without(field, under(key))]));
}

/**
 * Parses what a newer server may have sent. An item of a list that holds a value unknown to this
 * release, such as a new condition or badge, is passed over. Anything else that is amiss throws.
 */
export function parseKnown<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;

  const items = parsed.error.issues.filter(isUnknownValue).map(({ path }) => itemOn(path));

  return schema.parse(
    without(
      value,
      items.filter((path) => path.length > 0),
    ),
  );
}
