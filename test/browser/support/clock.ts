import type { Page } from '@playwright/test';

const STEP_MS = 20;

/** For a test that needs one day from its start to its end, whenever it runs. */
export const NOON = '2026-07-10T10:00:00Z';

/** Moves a paused clock on. The app finishes its drawing at each step, however long that takes. */
export async function letTimePass(page: Page, ms: number): Promise<void> {
  for (let passed = 0; passed < ms; passed += STEP_MS) {
    await page.clock.runFor(STEP_MS);
    await page.evaluate("scheduler.postTask(() => {}, { priority: 'background' })");
  }
}
