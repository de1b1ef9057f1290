/** An OpenID provider, and this server's client at it. */
export interface IdentityProvider {
  authorizeUrl: string;
  tokenUrl: string;
  keysUrl: string;
  issuers: string[];
  clientId: string;
  clientSecret: string;
}

export const GOOGLE = {
  authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenUrl: 'https://oauth2.googleapis.com/token',
  keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  issuers: ['https://accounts.google.com', 'accounts.google.com'],
};
