import { expect } from '@playwright/test';

import type { Phone } from './phone';

/** Logs a climb of today from the route's page. */
export async function checkInAt(
  phone: Phone,
  routeId: string,
  { again = false } = {},
): Promise<void> {
  await phone.follow(`/route/${routeId}`);
  await phone.button('Check in').click();
  await phone.button('Save check-in').click();
  if (again) await phone.button('Log it again').click();
  await expect(phone.button('Save check-in')).toBeHidden();
}
