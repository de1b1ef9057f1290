import { isAbsolute } from 'node:path';

import { APP_ID } from '@cengia/core/links';
import { z } from 'zod';

const required = z.string('is not set').trim();

const httpsAddress = required.pipe(
  z.url({ protocol: /^https$/, error: 'must be an https address' }),
);

const appId = required
  .regex(/^[\w-]+(\.[\w-]+)+$/, `must be an id such as ${APP_ID}`)
  .default(APP_ID);

const proxy = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list addresses, ranges or "loopback"',
});

/** keytool prints one with colons, and apksigner without. Android asks for the first form. */
const fingerprint = z
  .string()
  .regex(/^([\da-f]{2}:?){32}$/i, 'must list SHA-256 fingerprints')
  .transform((written) => Array.from(written.toUpperCase().matchAll(/\w\w/g)).join(':'));

function listOf(item: z.ZodType<string, string>): z.ZodType<string[]> {
  return required.transform((list): string[] => list.match(/[^\s,]+/g) ?? []).pipe(z.array(item));
}

export const storageSettings = z.object({ DATA_DIR: required });

export const serverSettings = z.object({
  // Started from another folder, the server would otherwise begin an empty database.
  DATA_DIR: required.refine(isAbsolute, 'must be an absolute path'),
  PUBLIC_URL: httpsAddress
    .transform((address) => new URL(address))
    .refine((url) => url.pathname === '/', 'must have no path')
    .transform((url) => url.origin),
  GOOGLE_CLIENT_ID: required,
  GOOGLE_CLIENT_SECRET: required,
  OPERATOR_NAME: required,
  OPERATOR_EMAIL: required.pipe(z.email('must be an e-mail address')),
  OPERATOR_ADDRESS: required.optional(),
  APPLE_TEAM_ID: required.regex(/^[A-Z\d]{10}$/, 'must be 10 capitals and digits').optional(),
  IOS_BUNDLE_ID: appId,
  ANDROID_CERT_FINGERPRINTS: listOf(fingerprint).optional(),
  ANDROID_PACKAGE: appId,
  APP_STORE_URL: httpsAddress.optional(),
  PLAY_STORE_URL: httpsAddress.optional(),
  TRUSTED_PROXIES: listOf(proxy).optional(),
  HOST: required.default('127.0.0.1'),
  PORT: z.coerce.number('must be a number from 0 to 65535').int().min(0).max(65_535).default(8080),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info'),
});

export type ServerSettings = z.output<typeof serverSettings>;

/** Reads settings from the environment, or throws an error that names each one at fault. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.output<Schema> {
  // A line such as `PORT=` in a settings file sets nothing.
  const filledIn = Object.entries(env).filter(([, value]) => value?.trim());

  const result = schema.safeParse(Object.fromEntries(filledIn));
  if (result.success) return result.data;

  const faults = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new Error(`Check the settings: ${faults.join('; ')}.`);
}
