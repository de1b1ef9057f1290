import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { useServices } from '@/src/hooks/runtime/useServices';
import {
  type Lock,
  promptAlone,
  stepAfter,
  type UnlockStep,
  wasAwayTooLong,
} from '@/src/lib/auth/lock';
import { onceInFront } from '@/src/lib/device/appState';
import type { BiometricsAvailability, PromptOutcome } from '@/src/lib/services/biometrics';

export function useLock(): Lock {
  return useStore(useRuntime().session.state, (state) => state.lock);
}

/** Shuts the lock when the app comes back after too long. Gives whether it is away now. */
export function useLockOnReturn(): boolean {
  const { session } = useRuntime();
  const [away, setAway] = useState(false);

  useEffect(() => {
    let leftAt: number | null = null;

    // `inactive` counts for nothing: on iOS the biometric prompt itself brings it about.
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'background') leftAt ??= Date.now();

      if (state === 'active' && leftAt !== null) {
        if (wasAwayTooLong(leftAt, Date.now()) && session.account) session.lock();
        leftAt = null;
      }

      setAway(leftAt !== null);
    });

    return () => {
      watch.remove();
      // Nothing counts the time that the app spends on its error screen.
      if (session.account) session.lock();
    };
  }, [session]);

  return away;
}

/** Asked again on each return to the app, since the person may have been to the phone's settings. */
export function useBiometricsAvailability(): BiometricsAvailability | undefined {
  const { biometrics } = useServices();

  return useQuery({
    queryKey: ['biometrics'],
    queryFn: biometrics.availability,
    networkMode: 'always',
  }).data;
}

export function useBiometricPrompt(): (allowPasscode?: boolean) => Promise<PromptOutcome> {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const words = { title: t('lock.prompt'), cancelLabel: t('common.cancel') };

  return (allowPasscode = false) => promptAlone(biometrics, { ...words, allowPasscode });
}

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

  // iOS can draw the app in the background, where a prompt would fail at once.
  useEffect(() => onceInFront(() => askAtOnce()), []);

  return { step, error, ask };
}
