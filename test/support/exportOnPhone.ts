import { bundledRoutes } from '@cengia/core/catalogue';
import { createInstance } from 'i18next';

import type { Account } from '../../mobile/src/lib/auth/account';
import { writeArchive } from '../../mobile/src/lib/export/archive';
import { account as accountText } from '../../mobile/src/lib/i18n/text/account';
import { conditions } from '../../mobile/src/lib/i18n/text/conditions';
import type { Language } from '../../mobile/src/lib/i18n/text/define';

/** The archive that the app would share. */
export async function exportOn(account: Account, language: Language = 'en'): Promise<Uint8Array> {
  const translation = { account: accountText[language], conditions: conditions[language] };
  const t = await createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
  });
  const routes = new Map(bundledRoutes.map((route) => [route.id, route]));
  const parts: Uint8Array[] = [];

  await writeArchive(
    account,
    { t, locale: language, routes, now: new Date() },
    {
      write: (bytes) => parts.push(bytes),
      signal: new AbortController().signal,
      onProgress: () => undefined,
      onUnreachable: async () => undefined,
    },
  );

  return Buffer.concat(parts);
}
