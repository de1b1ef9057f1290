import { SIGNED_IN_PATH } from '@cengia/core/auth';

export const DEV_SCHEME = 'cengia-dev';

/** A dev server has no App Link that Android could verify, so a sign-in returns by the scheme. */
export const signInReturnUrl = `${DEV_SCHEME}://${SIGNED_IN_PATH}`;
