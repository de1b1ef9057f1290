import { SIGNED_IN_PATH } from '@cengia/core/auth';
import type { Page } from '@playwright/test';

import { CHOICE_PATH, CHOOSER_PATH } from '../../../dev/server/testLogins';

/** Follows the redirects from the address that the app opens to the one that returns to it. */
async function returnUrl(url: string, name: string, appUrl: string): Promise<string> {
  if (url.startsWith(`${appUrl}/${SIGNED_IN_PATH}`)) return url;

  const hint = new URLSearchParams({ login_hint: name });
  const chosen = url.replace(`${CHOOSER_PATH}?`, `${CHOICE_PATH}?${hint}&`);
  const { headers } = await fetch(chosen, { redirect: 'manual' });

  return returnUrl(String(headers.get('location')), name, appUrl);
}

/**
 * Plays the window that the tap opens. A real one costs as much as a launch, since it loads the
 * whole preview to hand one address back.
 */
export async function signInWithNoWindow(
  page: Page,
  name: string,
  tap: () => Promise<void>,
): Promise<void> {
  const opened = await page.evaluateHandle(() => {
    const { open } = window;

    return {
      url: new Promise<string>((resolve) => {
        window.open = (url) => {
          window.open = open;
          resolve(String(url));

          // Methods, since tsx would name arrow functions with a helper that the page lacks.
          return { focus(): void {}, close(): void {} } as Window;
        };
      }),
    };
  });

  await tap();

  const first = await opened.evaluate(({ url }) => url);
  const url = await returnUrl(first, name, new URL(page.url()).origin);
  const expoSender = new URL(url).searchParams.get('state');

  await page.evaluate((answer) => postMessage(answer), { url, expoSender });
}
