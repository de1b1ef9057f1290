import type { IdentityProvider } from './features/auth/provider';

export interface ServerOptions {
  dataDir: string;
  /** The address at which phones and browsers reach this server, with no trailing slash. */
  publicUrl: string;
  identity: IdentityProvider;
  /** Addresses beside the app's own to which a sign-in may return. */
  extraReturnUrls?: string[];
  now?: () => Date;
  logLevel?: 'info' | 'warn' | 'error' | 'silent';
}
