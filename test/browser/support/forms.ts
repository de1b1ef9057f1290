import type { Locator } from '@playwright/test';

import type { Phone } from './phone';

export function field(phone: Phone, name: string): Locator {
  return phone.page.getByRole('textbox', { name, exact: true });
}

/** Types into fields, each named by its label. */
export async function fillIn(phone: Phone, texts: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(texts)) await field(phone, label).fill(text);
}

export function choose(phone: Phone, name: string): Promise<void> {
  return phone.page.getByRole('radio', { name, exact: true }).click();
}
