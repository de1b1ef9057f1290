import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { useAfterWelcome } from '@/src/hooks/account/useWelcome';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { closeSignInRequest, useSignInRequest } from '@/src/store/signInRequest';

import { SignInButton } from './SignInButton';

/** Meets a guest at any write, and carries the write on once they are in. */
export function SignInSheet(): ReactNode {
  const { t } = useTranslation();
  const { open, reason, action } = useSignInRequest();
  const online = useOnline();
  const afterWelcome = useAfterWelcome();

  function goOn(): void {
    useSignInRequest.setState({ open: false });

    afterWelcome(() => {
      closeSignInRequest();
      action?.();
    });
  }

  return (
    <Sheet open={open} title={reason} onClose={closeSignInRequest}>
      <Text tone="faint">{t('auth.why')}</Text>
      {!online && <Banner icon={CloudOff} title={t('auth.needsSignal')} />}
      <SignInButton onSignedIn={goOn} />
    </Sheet>
  );
}
