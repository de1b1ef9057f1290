import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import {
  GPX_MAX_BYTES,
  GPX_MAX_MEGABYTES,
  GPX_MIME_TYPE,
  GpxReader,
  type ReadTrack,
} from '@cengia/core/tracks';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from '../../http/refusal';
import { thin } from './thin';

const XML_TYPES = [GPX_MIME_TYPE, 'application/xml', 'text/xml'];

function checkSize(bytes: number): void {
  if (bytes > GPX_MAX_BYTES) {
    throw new Refusal(413, 'too_large', `A GPX file can be at most ${GPX_MAX_MEGABYTES} MB`);
  }
}

/** Hands such a body to its handler unread. A schema would take the stream for an empty object. */
export function acceptGpxBodies(app: FastifyInstance): void {
  app.addContentTypeParser(XML_TYPES, ({ routeOptions }, stream, done) => {
    if (routeOptions.schema?.body) done(new Refusal(415, 'wrong_type', 'Send the body as JSON'));
    else done(null, stream);
  });
}

/** Reads an upload as it arrives, so that the server never holds the file or all of its points. */
export async function receiveGpx({ body, headers }: FastifyRequest): Promise<ReadTrack> {
  if (!(body instanceof Readable)) {
    throw new Refusal(415, 'wrong_type', `Send the file as ${GPX_MIME_TYPE}`);
  }

  const reader = new GpxReader(thin);
  const decoder = new TextDecoder();
  let bytes = 0;

  try {
    checkSize(Number(headers['content-length']));

    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      bytes += chunk.length;
      checkSize(bytes);
      reader.write(decoder.decode(chunk, { stream: true }));

      // On a fast line the next chunk is always there, and no other request would get a turn.
      await setImmediate();
    }
  } finally {
    // Some clients read no answer until they have sent everything.
    body.resume();
  }

  return reader.finish();
}
