import { type NewPhoto, newPhotoSchema, PHOTO_MAX_MB } from '@cengia/core/photos';
import type { FastifyRequest } from 'fastify';

import { writeDurably } from '../../disk';
import { Refusal } from '../../http/refusal';

const FILE_MAX_BYTES = PHOTO_MAX_MB * 1024 * 1024;
const FORM_MAX_BYTES = FILE_MAX_BYTES + 64 * 1024;
const LIMITS = { fileSize: FILE_MAX_BYTES, fields: 20, fieldSize: 1024 };

function tooLarge(): Refusal {
  return new Refusal(413, 'photo_size', `A photo can be at most ${PHOTO_MAX_MB} MB`);
}

function notOneFile(): Refusal {
  return new Refusal(400, 'invalid', 'file: expected one file');
}

async function readParts(request: FastifyRequest, path: string): Promise<object> {
  const fields: Record<string, unknown> = {};
  let hasFile = false;

  for await (const part of request.parts({ limits: LIMITS })) {
    if (part.type === 'field') {
      // A form has no null, so a field that is left blank counts as left out.
      if (part.value !== '') fields[part.fieldname] = part.value;
      continue;
    }

    if (hasFile) throw notOneFile();
    hasFile = true;

    // Left alone, the parser would read an oversized file to its end before it said so.
    part.file.once('limit', () => part.file.destroy(tooLarge()));
    await writeDurably(path, part.file);
  }

  if (!hasFile) throw notOneFile();

  return fields;
}

/** The parser's errors carry no status. Only one from the disk is our own fault. */
function toFormError(error: NodeJS.ErrnoException): Error {
  if (error instanceof Refusal || error.syscall) return error;

  return new Refusal(400, 'invalid', `The form cannot be read: ${error.message}`);
}

/** Streams an upload's file to `path`, and gives the fields that came before or after it. */
export async function receiveForm(request: FastifyRequest, path: string): Promise<NewPhoto> {
  if (!request.isMultipart()) {
    throw new Refusal(415, 'wrong_type', 'Send the photo as multipart/form-data');
  }
  if (Number(request.headers['content-length']) > FORM_MAX_BYTES) throw tooLarge();

  const fields = await readParts(request, path).catch((error: Error) => {
    // Some clients read no answer until they have sent everything.
    request.raw.unpipe().resume();
    throw toFormError(error);
  });

  const form = newPhotoSchema.safeParse(fields);
  if (form.success) return form.data;

  const faults = form.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new Refusal(400, 'invalid', faults.join('; '));
}
