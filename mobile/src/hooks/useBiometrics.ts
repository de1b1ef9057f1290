import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { promptAlone } from '../lib/auth/lock';
import type { BiometricsAvailability, PromptOutcome } from '../lib/services/biometrics';
import { useServices } from './useServices';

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
