import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { useServices } from '@/src/hooks/runtime/useServices';
import { signInWithGoogle } from '@/src/lib/auth/google';
import { describeError } from '@/src/lib/i18n/lookUp';

interface SigningIn {
  /** Gives true once the member is signed in. */
  signIn: () => Promise<boolean>;
  error: string | null;
}

export function useSignIn(): SigningIn {
  const { t } = useTranslation();
  const services = useServices();
  const { call, session } = useRuntime();
  const [error, setError] = useState<string | null>(null);

  async function signIn(): Promise<boolean> {
    const online = services.connection.isOnline();
    setError(online ? null : t('auth.needsSignal'));
    if (!online) return false;

    try {
      const result = await signInWithGoogle(services, call);
      if (result) await session.signIn(result);

      return result !== null;
    } catch (failure) {
      setError(describeError(t, failure));

      return false;
    }
  }

  return { signIn, error };
}
