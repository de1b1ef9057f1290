import { z } from 'zod';

export const monthCountSchema = z.object({
  /** `YYYY-MM`. */
  month: z.string(),
  count: z.int(),
});
export type MonthCount = z.infer<typeof monthCountSchema>;

const MONTHS_SHOWN = 12;

/** Check-ins in each of the twelve months up to today's. It takes each one's `knownDate`. */
export function checkInsPerMonth(dates: readonly string[], today: string): MonthCount[] {
  const end = new Date(today);
  const counts = new Map<string, number>();

  for (const date of dates) {
    const month = date.slice(0, 7);
    counts.set(month, (counts.get(month) ?? 0) + 1);
  }

  return Array.from({ length: MONTHS_SHOWN }, (_, index) => {
    const monthsBack = MONTHS_SHOWN - 1 - index;
    const start = new Date(Date.UTC(end.getUTCFullYear(), end.getUTCMonth() - monthsBack));
    const month = start.toISOString().slice(0, 7);

    return { month, count: counts.get(month) ?? 0 };
  });
}
