import { z } from 'zod';

/** A list that passes over the items that only a later release understands. */
export function listOfKnown<Item extends z.ZodType>(item: Item): z.ZodType<z.output<Item>[]> {
  const isKnown = (value: unknown): boolean => item.safeParse(value).success;

  return z.preprocess((list) => (Array.isArray(list) ? list.filter(isKnown) : list), z.array(item));
}
