import { type Locator } from '@playwright/test';

import type { Phone } from './phone';

/** The markers and clusters in view. There are none while the map moves. */
export function discs({ page }: Phone, name?: string | RegExp): Locator {
  return page.getByRole('group', { name: 'Markers' }).getByRole('img', { name, exact: true });
}

/** Adds up the clusters' counts and the single markers. */
export function routesInView(phone: Phone): Promise<number> {
  return discs(phone).evaluateAll((all) =>
    all.reduce((sum, { ariaLabel }) => sum + Number(ariaLabel?.match(/^\d+/) ?? 1), 0),
  );
}

/** The tap goes through the disc's unseen name to the canvas. */
export function tapDisc(phone: Phone, name: string | RegExp): Promise<void> {
  return discs(phone, name).first().click({ force: true });
}

export function searchFor({ page }: Phone, text: string): Promise<void> {
  return page.getByRole('searchbox').fill(text);
}

/** The switch above the list, which comes before the tab of the same name. */
export function switchToMap(phone: Phone): Promise<void> {
  return phone.tab('Map').first().click();
}

/** The text of each result that is drawn, from the top down. */
export function readResults({ page }: Phone): Promise<string[]> {
  return page.getByRole('button', { name: /^K\d (?!K\d)/ }).evaluateAll((rows: HTMLElement[]) =>
    rows
      // The list reuses its rows, so their order in the page is not their order on the screen.
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map(({ innerText }) => innerText),
  );
}
