import { useTranslation } from 'react-i18next';

import { type Attempts, useAttempt } from '@/src/hooks/remote/useAttempt';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { useServices } from '@/src/hooks/runtime/useServices';
import { signInWithGoogle } from '@/src/lib/auth/google';
import { ExplainedError } from '@/src/lib/i18n/lookUp';

export function useSignIn(onSignedIn?: () => void): Attempts<void> {
  const { t } = useTranslation();
  const services = useServices();
  const { call, session } = useRuntime();

  /** False if the person turned back. The token must not stay behind in the mutation's cache. */
  async function signIn(): Promise<boolean> {
    if (!services.connection.isOnline()) throw new ExplainedError(t('auth.needsSignal'));

    const result = await signInWithGoogle(services, call);
    if (result) await session.signIn(result);

    return result !== null;
  }

  return useAttempt({ mutationFn: signIn, onSuccess: (signedIn) => signedIn && onSignedIn?.() });
}
