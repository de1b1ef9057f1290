import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { version } from '../../package.json';

/** A multipart form is described as the body, though Fastify does not check it as one. */
function withFormAsBody({
  form,
  ...schema
}: FastifySchema & { form?: z.ZodObject }): FastifySchema {
  return form
    ? { ...schema, consumes: ['multipart/form-data'], body: form.extend({ file: z.file() }) }
    : schema;
}

export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Cengia', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) =>
      jsonSchemaTransform({ ...route, schema: withFormAsBody({ ...route.schema }) }),
  });

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
