import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ToggleRow } from '@/src/components/ui/ToggleRow';
import {
  useBiometricPrompt,
  useBiometricsAvailability,
  useLock,
} from '@/src/hooks/account/useLock';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { sayNotSaved, showToast } from '@/src/store/toasts';

export function LockSwitch(): ReactNode {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const prompt = useBiometricPrompt();
  const availability = useBiometricsAvailability();
  const enabled = useLock() !== 'off';

  // A lock can always be turned off, even after the last fingerprint was removed from the phone.
  const greyedOut = !enabled && availability !== 'ready';

  async function change(wanted: boolean): Promise<void> {
    // Tried first, so that nobody sets a lock that they cannot open.
    const outcome = wanted ? await prompt() : 'passed';

    if (outcome === 'failed') showToast(t('lock.notRecognised'), 'error');
    if (outcome !== 'passed') return;

    await session.setLockEnabled(wanted).catch(sayNotSaved);
  }

  return (
    <ToggleRow
      icon={Fingerprint}
      label={t('lock.switch')}
      detail={t(`lock.availability.${availability ?? 'ready'}`)}
      tone={greyedOut ? 'faint' : undefined}
      value={enabled}
      disabled={greyedOut}
      onChange={change}
    />
  );
}
