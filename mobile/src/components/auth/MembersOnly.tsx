import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FillStatus } from '@/src/components/account/FillStatus';
import { Screen } from '@/src/components/ui/Screen';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useFilled } from '@/src/hooks/sync/useRecords';

import { GuestInvitation } from './GuestInvitation';

interface Props {
  /** For a screen that shows, overwrites and erases no record, and so need not wait for them. */
  needsNoRecords?: boolean;
  children: ReactNode;
}

/** Holds a screen back from a guest, and on a new phone until the member's records are there. */
export function MembersOnly({ needsNoRecords = false, children }: Props): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isFilled = useFilled();
  if (account && (isFilled || needsNoRecords)) return children;

  return (
    <Screen>
      {account ? (
        <FillStatus />
      ) : (
        <GuestInvitation title={t('auth.refusal.sign_in_needed')} message={t('auth.why')} />
      )}
    </Screen>
  );
}
