import type { Page } from '@playwright/test';

const SHEET = '[role=dialog]';

function haveComeToRest(selector: string): boolean {
  return [...document.querySelectorAll(selector)]
    .map((sheet) => sheet.getBoundingClientRect())
    .every(({ height, bottom }) => height === 0 || Math.abs(bottom - window.innerHeight) < 1.5);
}

/**
 * Holds each step while a sheet slides. On a busy machine it can stall for two frames, which
 * Playwright takes for rest, and then move on between a tap's press and its release.
 */
export function waitForSheets(page: Page): Promise<void> {
  return page.addLocatorHandler(
    page.locator(SHEET).first(),
    () => page.waitForFunction(haveComeToRest, SHEET),
    { noWaitAfter: true },
  );
}
