import { z } from 'zod';

const required = z.string('is not set').trim().min(1, 'is empty');

export const storageSettings = z.object({ DATA_DIR: required });

export const serverSettings = storageSettings.extend({
  PUBLIC_URL: required
    .pipe(z.url({ protocol: /^https$/, error: 'must be an https address' }))
    .transform((address) => new URL(address).origin),
  GOOGLE_CLIENT_ID: required,
  GOOGLE_CLIENT_SECRET: required,
  HOST: required.default('127.0.0.1'),
  PORT: z.coerce.number('must be a number').int().min(0).max(65_535).default(8080),
});

/** Reads settings from the environment, or throws an error that names each one at fault. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(env);
  if (result.success) return result.data;

  const faults = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Check the settings: ${faults.join('; ')}.`);
}
