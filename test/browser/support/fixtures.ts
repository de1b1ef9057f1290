import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  test as base,
} from '@playwright/test';

import { Phone } from './phone';
import { installProbes } from './probes';
import { waitForSheets } from './sheets';
import { type Site, startSite } from './site';

interface Fixtures {
  /** `test.use({ demoData: true })` adds the made-up routes, and `'all'` their community too. */
  demoData: boolean | 'all';
  /** A test of a map asks for the whole basemap. Others have routes and tracks on bare relief. */
  basemap: boolean;
  server: Site;
  phone: Phone;
  /** Another phone, with storage of its own. */
  newPhone: (options?: BrowserContextOptions) => Promise<Phone>;
}

/** Notes whatever the app must never do: log an error, or call anything outside this machine. */
function watch(context: BrowserContext, faults: string[]): void {
  context.on('weberror', (event) => faults.push(String(event.error().stack)));

  context.on('console', (message) => {
    // Chromium's own line for a refusal or a cut connection, which tests bring about on purpose.
    const isNetworkLine = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isNetworkLine) faults.push(message.text());
  });

  context.on('request', (request) => {
    if (/^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url())) faults.push(`Called ${request.url()}`);
  });
}

export const test = base.extend<Fixtures>({
  demoData: [false, { option: true }],
  basemap: [false, { option: true }],

  async server({ demoData, basemap }, provide) {
    const site = await startSite({
      demoData: demoData === true ? 'routes' : demoData === 'all',
      basemap,
    });
    await provide(site);
    await site.stop();
  },

  async newPhone({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];

    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context, faults);
      await context.addInitScript(installProbes);

      const page = await context.newPage();
      await waitForSheets(page);

      return new Phone(page, server);
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },

  async phone({ newPhone }, provide) {
    await provide(await newPhone());
  },
});

export { expect };
