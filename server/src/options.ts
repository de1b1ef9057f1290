import type { IdentityProvider } from './features/auth/provider';

/** Who runs this server, as its privacy, terms and contact pages name them. */
interface Operator {
  name: string;
  email: string;
  address?: string;
}

/** The builds of the app that may open this server's links. */
interface LinkedApps {
  ios?: { teamId: string; bundleId: string };
  android?: { packageName: string; fingerprints: string[] };
}

/** Requests a minute. A member is counted by account, and a guest by address. */
export interface RateLimits {
  member: number;
  guest: number;
  media: number;
  signIn: number;
}

export interface ServerOptions {
  dataDir: string;
  /** The address at which phones and browsers reach this server, with no trailing slash. */
  publicUrl: string;
  identity: IdentityProvider;
  operator: Operator;
  linkedApps?: LinkedApps;
  /** The app's pages in the two stores, which the server's pages then link to. */
  storeUrls?: { ios?: string; android?: string };
  /** Addresses beside the app's own to which a sign-in may return. */
  extraReturnUrls?: string[];
  /** The proxies whose `X-Forwarded-For` is believed. None, if it is left out. */
  trustedProxies?: string[];
  /** Changes to the usual limits, or false for none at all. */
  rateLimits?: Partial<RateLimits> | false;
  /** How long a body that is not a member's upload may take to arrive. */
  bodyTimeoutMs?: number;
  now?: () => Date;
  logLevel?: 'info' | 'warn' | 'error' | 'silent';
}
