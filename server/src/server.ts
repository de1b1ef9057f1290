import compress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { type Context, openContext } from './context';
import { features } from './features';
import { scheduleHousekeeping } from './housekeeping';
import { Api } from './http/api';
import { answerErrors } from './http/errors';
import { loggerOptions } from './http/logging';
import { describeApi } from './http/openapi';
import { protect } from './http/protection';
import type { ServerOptions } from './options';

const JSON_BODY_MAX_BYTES = 256 * 1024;

export interface Server {
  app: FastifyInstance;
  ctx: Context;
}

export async function buildServer(options: ServerOptions): Promise<Server> {
  const ctx = openContext(options.dataDir, options.now);
  const app = Fastify({ logger: loggerOptions(options.logLevel), bodyLimit: JSON_BODY_MAX_BYTES });

  // Close hooks run last to first, so the database outlives whatever features shut down.
  app.addHook('onClose', () => void ctx.db.$client.close());
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  answerErrors(app);

  await protect(app);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await describeApi(app);

  const api = new Api(app, ctx, options, features);
  for (const feature of features) await feature.serve?.(api);

  scheduleHousekeeping(app, ctx, features);

  return { app, ctx };
}
