import { expect, type Locator } from '@playwright/test';

import type { Phone } from './phone';

/** The markers and clusters in view. There are none while the map moves. */
export function discs({ page }: Phone, name?: string | RegExp): Locator {
  return page.getByRole('group', { name: 'Markers' }).getByRole('img', { name, exact: true });
}

/** How many routes each disc in view stands for. */
export function discCounts(phone: Phone): Promise<number[]> {
  return discs(phone).evaluateAll((all) =>
    all.map(({ ariaLabel }) => Number(ariaLabel?.match(/^(\d+) routes$/)?.[1] ?? 1)),
  );
}

export async function routesInView(phone: Phone): Promise<number> {
  return (await discCounts(phone)).reduce((sum, count) => sum + count, 0);
}

/** Taps the canvas where the disc is drawn. */
export async function tapDisc(disc: Locator): Promise<void> {
  await expect(disc).toBeVisible();
  await disc.click({ force: true });
}

export function searchFor({ page }: Phone, text: string): Promise<void> {
  return page.getByRole('searchbox').fill(text);
}
