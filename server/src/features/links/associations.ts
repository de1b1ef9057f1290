import { SIGNED_IN_PATH } from '@cengia/core/auth';
import { linkPaths } from '@cengia/core/links';

import type { Api } from '../../http/api';

const SHARED_LINKS = Object.values(linkPaths).map((pathOf) => ({ '/': `${pathOf('')}*` }));

/** The two files by which a phone learns that the app may open this server's links. */
export function serveAssociations({ app, options }: Api): void {
  const { ios, android } = options.linkedApps ?? {};

  function serve(name: string, content: object): void {
    app.get(`/.well-known/${name}`, { schema: { hide: true } }, () => content);
  }

  if (ios) {
    serve('apple-app-site-association', {
      applinks: {
        details: [{ appIDs: [`${ios.teamId}.${ios.bundleId}`], components: SHARED_LINKS }],
      },
    });
  }

  if (android) {
    const relation = 'delegate_permission/common.handle_all_urls';

    serve('assetlinks.json', [
      {
        relation: [relation],
        target: {
          namespace: 'android_app',
          package_name: android.packageName,
          sha256_cert_fingerprints: android.fingerprints,
        },
        // Before Android 15, only the app's manifest says which paths it opens.
        relation_extensions: {
          [relation]: {
            dynamic_app_link_components: [...SHARED_LINKS, { '/': `/${SIGNED_IN_PATH}` }],
          },
        },
      },
    ]);
  }
}
