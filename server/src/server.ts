import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import { SteadyClock } from './clock';
import { type Context, openAndMigrate } from './context';
import { features } from './features';
import { shareDataFolder } from './features/backups/folderLock';
import { gateTo, identifyCallers } from './gate';
import { scheduleHousekeeping } from './housekeeping';
import { Api } from './http/api';
import { JSON_BODY_MAX_BYTES, readJsonBodies, refuseSlowBodies } from './http/bodies';
import { CONNECTION_TIMEOUTS, drainOnClose } from './http/connections';
import { answerError, answerErrors } from './http/errors';
import { addSecurityHeaders } from './http/headers';
import { loggerOptions, RequestLog } from './http/logging';
import { describeApi } from './http/openapi';
import { limitRates } from './http/rateLimits';
import { writeReplies } from './http/replies';
import type { ServerOptions } from './options';
import { resume } from './recovery/catchUp';

export interface Server {
  app: FastifyInstance;
  ctx: Context;
}

export async function buildServer(options: ServerOptions): Promise<Server> {
  const releaseFolder = shareDataFolder(options.dataDir);
  const clock = new SteadyClock(options.dataDir, options.now);
  const ctx = openAndMigrate(options.dataDir, options.now);
  resume(ctx);

  const app = Fastify({
    ...CONNECTION_TIMEOUTS,
    logger: loggerOptions(options.logLevel),
    logController: new RequestLog(),
    bodyLimit: JSON_BODY_MAX_BYTES,
    trustProxy: options.trustedProxies ?? false,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: answerError,
  });

  // Close hooks run last to first, so the database outlives whatever features shut down.
  app.addHook('onClose', () => {
    ctx.db.$client.close();
    releaseFolder();
  });
  drainOnClose(app);

  app.setValidatorCompiler(validatorCompiler);
  answerErrors(app);

  // A request passes these in order.
  addSecurityHeaders(app);
  identifyCallers(app, ctx);
  refuseSlowBodies(app, options.bodyTimeoutMs);
  await limitRates(app, options);
  readJsonBodies(app);

  await writeReplies(app);
  await describeApi(app);

  const api = new Api(app, ctx, options, gateTo(ctx, features));
  for (const feature of features) await feature.serve?.(api, features);

  scheduleHousekeeping(app, ctx, features, clock);

  return { app, ctx };
}
