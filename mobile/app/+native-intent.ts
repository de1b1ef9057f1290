import { SIGNED_IN_PATH } from '@cengia/core/auth';

/** On Android the router also hears the browser's return from a sign-in, which is no screen. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.split('?')[0]?.endsWith(`/${SIGNED_IN_PATH}`)) return path;

  return initial ? '/' : null;
}
