import { expect, type Locator } from '@playwright/test';

import type { Phone } from './phone';

/** The stand-in for the system's biometric prompt. */
export function sensorPrompt(phone: Phone): Locator {
  return phone.page.getByRole('dialog', { name: 'Unlock Cengia' });
}

export function answerPrompt(phone: Phone, name: string): Promise<void> {
  return sensorPrompt(phone).getByRole('button', { name }).click();
}

/** Starts on the Profile, and ends in Settings. */
export async function turnLockOn(phone: Phone): Promise<void> {
  const toggle = phone.page.getByRole('switch', { name: 'Biometric unlock' });

  await phone.button('Settings').click();
  await toggle.click();
  await answerPrompt(phone, 'Touch the sensor');
  await expect(toggle).toBeChecked();
}

function setVisibility(phone: Phone, visibility: DocumentVisibilityState): Promise<void> {
  return phone.page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibility);
}

/** Switches to another app, and comes back later. */
export async function leaveFor(phone: Phone, minutes: number): Promise<void> {
  await setVisibility(phone, 'hidden');

  const leftAt = await phone.page.evaluate(() => Date.now());
  await phone.page.clock.setSystemTime(leftAt + minutes * 60_000);

  await setVisibility(phone, 'visible');
}
