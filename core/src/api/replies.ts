import { z } from 'zod';

export const PAGE_SIZE = 50;

/** The body of every error. `code` is stable; `message` is English for people. */
export const errorSchema = z.object({ code: z.string(), message: z.string() });

/** The reply of a write that has no record to return. */
export const doneSchema = z.object({});

export const pageQuery = z.object({ cursor: z.string().max(300).optional() });

export interface Page<Item> {
  items: Item[];
  /** The cursor of the following page, or null on the last. */
  next: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}
