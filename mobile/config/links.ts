import { SIGNED_IN_PATH } from '@cengia/core/auth';
import { linkPaths } from '@cengia/core/links';
import type { ExpoConfig } from 'expo/config';

const SHARED_PATHS = Object.values(linkPaths).map((pathOf) => ({ pathPrefix: pathOf('') }));

/** Has the app open the server's links. iOS learns their paths from the server itself. */
export function withServerLinks(app: ExpoConfig, apiUrl: string): ExpoConfig {
  const { host } = new URL(apiUrl);
  const paths = [...SHARED_PATHS, { path: `/${SIGNED_IN_PATH}` }];

  return {
    ...app,
    ios: { ...app.ios, associatedDomains: [`applinks:${host}`] },
    android: {
      ...app.android,
      intentFilters: [
        {
          action: 'VIEW',
          category: ['BROWSABLE', 'DEFAULT'],
          autoVerify: true,
          data: paths.map((path) => ({ scheme: 'https', host, ...path })),
        },
      ],
    },
  };
}
