import { APP_SCHEME, legalPaths } from '@cengia/core/links';

import type { Feature } from '../feature';
import { servePage } from '../links/layout';
import { de } from './text/de';
import { en } from './text/en';
import { it } from './text/it';

const ARTICLES = { en, it, de };

export const pagesFeature: Feature = {
  serve(api) {
    servePage(api, '/', ({ language }) => ({
      ...ARTICLES[language].home,
      template: 'article',
      content: { appUrl: `${APP_SCHEME}://` },
      searchable: true,
    }));

    for (const [name, path] of Object.entries(legalPaths)) {
      servePage(api, path, ({ language }) => ({
        ...ARTICLES[language][name as keyof typeof legalPaths],
        template: 'article',
        content: { operator: api.options.operator },
        searchable: true,
      }));
    }
  },
};
