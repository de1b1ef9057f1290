import { SIGNED_IN_PATH } from '@cengia/core/auth';

import type { Feature } from '../feature';
import { serveAssociations } from './associations';
import { serveFonts } from './fonts';
import { servePage, servePreviewPicture } from './layout';
import { linkPage, messagePage } from './linkPages';
import { WORDS } from './words';

const LINKS = [
  { kind: 'route', path: '/route/:id' },
  { kind: 'list', path: '/list/:id' },
  { kind: 'invite', path: '/group/join/:id' },
] as const;

export const linksFeature: Feature = {
  serve(api) {
    for (const { kind, path } of LINKS) {
      servePage(api, path, (language, { params }) => linkPage(api.ctx, language, kind, params.id));
    }

    // The query holds a sign-in code. Any Android app can claim our scheme, so it is never passed on.
    servePage(api, `/${SIGNED_IN_PATH}`, (language) => messagePage(WORDS[language].signInStuck));

    servePreviewPicture(api);
    serveFonts(api);
    serveAssociations(api);
  },
};
