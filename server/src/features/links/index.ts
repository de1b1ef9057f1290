import { SIGNED_IN_PATH } from '@cengia/core/auth';

import type { Feature } from '../feature';
import { serveAssociations } from './associations';
import { serveFonts } from './fonts';
import { servePage, servePreviewPicture } from './layout';
import { linkPage } from './linkPages';
import { signInPage } from './signInPage';

const LINKS = [
  { kind: 'route', path: '/route/:id' },
  { kind: 'massif', path: '/massif/:id' },
  { kind: 'list', path: '/list/:id' },
  { kind: 'invite', path: '/group/join/:id' },
  { kind: 'outing', path: '/outing/join/:id' },
] as const;

export const linksFeature: Feature = {
  serve(api) {
    for (const { kind, path } of LINKS) {
      servePage(api, path, (reader, { params }) => linkPage(api.ctx, reader, kind, params.id));
    }

    servePage(api, `/${SIGNED_IN_PATH}`, ({ words }, { query }) =>
      signInPage(api.options, words, query),
    );

    servePreviewPicture(api);
    serveFonts(api);
    serveAssociations(api);
  },
};
