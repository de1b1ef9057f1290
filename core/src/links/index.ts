export const APP_SCHEME = 'cengia';

/** The released app's bundle id on iOS, and its package name on Android. */
export const APP_ID = 'app.cengia.mobile';

/** The paths that can be shared. Each opens the same screen under the scheme and the server. */
export const linkPaths = {
  route: (id: string): string => `/route/${encodeURIComponent(id)}`,
  massif: (id: string): string => `/massif/${encodeURIComponent(id)}`,
  list: (id: string): string => `/list/${encodeURIComponent(id)}`,
  invite: (code: string): string => `/group/join/${encodeURIComponent(code)}`,
  outing: (code: string): string => `/outing/join/${encodeURIComponent(code)}`,
};

/** The server's own pages that the app and the stores link to. */
export const legalPaths = {
  terms: '/terms',
  privacy: '/privacy',
  deletion: '/delete-account',
  contact: '/contact',
};
