import { expect } from '@playwright/test';

import type { Phone } from './phone';

/** Opens one of the planner's rows, types into its sheet and presses Enter. */
export async function answer({ page }: Phone, row: string, text: string): Promise<void> {
  const sheet = page.getByRole('dialog', { name: row });
  if (await sheet.isHidden())
    await page.getByRole('button', { name: new RegExp(`^${row}`) }).click();

  await sheet.getByRole('textbox').fill(text);
  await sheet.getByRole('textbox').press('Enter');
}

export async function setInPlan(phone: Phone, answers: Record<string, string>): Promise<void> {
  for (const [row, text] of Object.entries(answers)) {
    await answer(phone, row, text);
    await expect(phone.page.getByRole('dialog')).toBeHidden();
  }
}
