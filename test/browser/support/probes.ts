import { expect, type Page } from '@playwright/test';

declare global {
  interface Window {
    probes?: { said: string[]; callsToDisk: number };
  }
}

/** Runs in the page before the app, and notes what a test could miss by looking too late or soon. */
export function installProbes(): void {
  const probes = { said: [] as string[], callsToDisk: 0 };
  window.probes = probes;

  new MutationObserver(() => {
    for (const { textContent } of document.querySelectorAll('[role=status]')) {
      if (textContent && !probes.said.includes(textContent)) probes.said.push(textContent);
    }
  }).observe(document, { childList: true, subtree: true });

  // SQLite runs in a worker, which answers each message once. The map's workers come from a blob.
  window.Worker = class extends Worker {
    constructor(url: string | URL, options?: WorkerOptions) {
      super(url, options);
      if (String(url).startsWith('blob:')) return;

      const send = this.postMessage.bind(this);
      this.addEventListener('message', () => (probes.callsToDisk -= 1));
      this.postMessage = (message: unknown) => {
        probes.callsToDisk += 1;
        send(message);
      };
    }
  };
}

/** A toast goes after seconds, so this also accepts one that has been and gone since the launch. */
export function expectToast(page: Page, message: string): Promise<void> {
  return expect.poll(() => page.evaluate(() => window.probes?.said)).toContain(message);
}

/** Waits until all that the app has begun to store is stored, of which a screen shows no sign. */
export async function diskAtRest(page: Page): Promise<void> {
  await page.waitForFunction(() => !window.probes?.callsToDisk);
}
