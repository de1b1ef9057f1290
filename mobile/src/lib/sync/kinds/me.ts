import { meApi, meChangesSchema } from '@cengia/core/members';

import { writeKind } from './kind';

export const meKinds = {
  editMe: writeKind({
    payload: meChangesSchema,
    effect: 'change',
    target: () => 'me:self',
    subject: ({ displayName }) => ({ text: displayName }),
    apply: (changes, draft, { userId }) => draft.patch('me', userId, changes),
    send: (body, call) => call(meApi.edit, { body }),
    resend: (lost) => [
      ...lost.edited('me', ['displayName'], ({ displayName }) => ({ displayName })),
      ...lost.edited('me', ['onboarded'], ({ onboarded }) => onboarded && { onboarded }),
    ],
  }),
};
