import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { useAccount } from '@/src/hooks/account/useAccount';
import { askToSignIn } from '@/src/store/signInRequest';

const CODES = { full: 'group_full', removed: 'removed_from_group' } as const;

export function InviteRefusal({ standing }: { standing: keyof typeof CODES }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();

  return (
    <>
      <Banner
        icon={Ban}
        tone="alarm"
        title={t(`groups.refusal.${CODES[standing]}`)}
        message={t(`invite.join.${standing}Message`)}
      />
      {!account && (
        <Button
          label={t('invite.join.ifMember')}
          onPress={() => askToSignIn({ reason: t('invite.join.ifMember') })}
        />
      )}
    </>
  );
}
