import { SIGNED_IN_PATH } from '@cengia/core/auth';
import { APP_SCHEME } from '@cengia/core/links';
import { Platform } from 'react-native';

/** Any Android app can claim a scheme, so there the code returns by the verified App Link. */
export function signInReturnUrlFor(apiUrl: string): string {
  return (Platform.OS === 'android' ? `${apiUrl}/` : `${APP_SCHEME}://`) + SIGNED_IN_PATH;
}
