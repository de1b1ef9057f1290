import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';
import type { z } from 'zod';

import { compiled } from '../compiled';

/** Up to this size, setting up a stream costs more than the compression itself. */
const GZIP_AT_ONCE_BYTES = 64 * 1024;

/** A reply passes through its schema, which drops whatever it does not name, and is compressed. */
export async function writeReplies(app: FastifyInstance): Promise<void> {
  app.setSerializerCompiler<z.ZodType>(({ schema }) => {
    return (reply) => JSON.stringify(compiled(schema).parse(reply));
  });

  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: GZIP_AT_ONCE_BYTES,
  });
}
