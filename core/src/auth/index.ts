import { z } from 'zod';

import { doneSchema, type Endpoints } from '../api';
import { meSchema } from '../members';

/** The page that the app opens in the browser. It forwards to Google. */
export const AUTHORIZE_PATH = '/auth/google/start';

/** Where the browser hands the code back to the app, under its scheme or the server's address. */
export const SIGNED_IN_PATH = 'signed-in';

const signInSchema = z.object({ token: z.string(), user: meSchema });
export type SignIn = z.infer<typeof signInSchema>;

export const authApi = {
  exchange: {
    method: 'POST',
    path: '/auth/google/token',
    summary: "Trade Google's code and its PKCE verifier for an ID token",
    access: 'public',
    body: z.object({ code: z.string().max(2048), verifier: z.string().min(43).max(128) }),
    reply: z.object({ idToken: z.string() }),
  },
  signIn: {
    method: 'POST',
    path: '/auth/google',
    summary: 'Trade an ID token and its raw nonce for a session. The first one accepts the terms.',
    access: 'public',
    body: z.object({ idToken: z.string().max(8192), nonce: z.string().min(16).max(200) }),
    reply: signInSchema,
  },
  signOut: {
    method: 'DELETE',
    path: '/auth/session',
    summary: 'Revoke the session that makes this call',
    access: 'member',
    reply: doneSchema,
  },
} as const satisfies Endpoints;
