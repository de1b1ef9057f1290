import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/src/components/ui/Screen';
import { useAccount } from '@/src/hooks/account/useAccount';

import { GuestInvitation } from './GuestInvitation';

/** For a screen that a guest reaches only by its address. */
export function MembersOnly({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  if (useAccount()) return children;

  return (
    <Screen>
      <GuestInvitation title={t('auth.refusal.sign_in_needed')} message={t('auth.why')} />
    </Screen>
  );
}
