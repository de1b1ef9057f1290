import { SIGNED_IN_PATH } from '@cengia/core/auth';
import { APP_ID } from '@cengia/core/links';
import { z } from 'zod';

import type { ServerOptions } from '../../options';
import type { Page } from './page';
import type { Words } from './words';

const answerSchema = z
  .object({ state: z.string(), code: z.string(), error: z.string() })
  .partial()
  .catch({});

/**
 * Seen where an Android browser ignores App Links, as Firefox does. Any app can claim our scheme, so
 * the button hands Google's answer over in an intent that names our package.
 */
export function signInPage(options: ServerOptions, words: Words, query: unknown): Page {
  const { host } = new URL(options.publicUrl);
  const packageName = options.linkedApps?.android?.packageName ?? APP_ID;
  const answer = new URLSearchParams(answerSchema.parse(query));
  const intent = `Intent;scheme=https;package=${packageName};end`;

  return {
    template: 'message',
    ...words.finishSignIn,
    content: { appUrl: `intent://${host}/${SIGNED_IN_PATH}?${answer}#${intent}` },
  };
}
