import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { stepAfter, type UnlockStep } from '../lib/auth/lock';
import type { PromptOutcome } from '../lib/services/biometrics';
import { useBiometricPrompt } from './useBiometrics';
import { useRuntime } from './useRuntime';

interface Unlocking {
  step: UnlockStep;
  error: string | null;
  /** At the last step, the phone's passcode will do too. */
  ask: () => Promise<void>;
}

/** One go at the lock. It starts with the system's prompt, unasked. */
export function useUnlock(): Unlocking {
  const { t } = useTranslation();
  const { session, refresh } = useRuntime();
  const prompt = useBiometricPrompt();
  const [step, setStep] = useState<UnlockStep>('ask');
  const [error, setError] = useState<string | null>(null);

  async function settle(outcome: PromptOutcome): Promise<void> {
    setStep((current) => stepAfter(current, outcome));
    setError(outcome === 'failed' ? t('lock.notRecognised') : null);

    if (outcome === 'passed') {
      await session.unlock().then(refresh, () => setError(t('lock.notOpened')));
    }
  }

  const ask = (): Promise<void> => prompt(step === 'signIn').then(settle);
  const askAtOnce = useEffectEvent(ask);

  useEffect(() => void askAtOnce(), []);

  return { step, error, ask };
}
