import { z } from 'zod';

export const monthCountSchema = z.object({
  /** `YYYY-MM`. */
  month: z.string(),
  count: z.int(),
});
export type MonthCount = z.infer<typeof monthCountSchema>;

const MONTHS_SHOWN = 12;

/** Check-ins in each of the twelve months up to today's. Imported ones have no true date. */
export function checkInsPerMonth(
  checkIns: readonly { date: string; imported: boolean }[],
  today: string,
): MonthCount[] {
  const end = new Date(today);
  const counts = new Map<string, number>();

  for (const { date, imported } of checkIns) {
    const month = date.slice(0, 7);
    if (!imported) counts.set(month, (counts.get(month) ?? 0) + 1);
  }

  return Array.from({ length: MONTHS_SHOWN }, (_, index) => {
    const monthsBack = MONTHS_SHOWN - 1 - index;
    const start = new Date(Date.UTC(end.getUTCFullYear(), end.getUTCMonth() - monthsBack));
    const month = start.toISOString().slice(0, 7);

    return { month, count: counts.get(month) ?? 0 };
  });
}
