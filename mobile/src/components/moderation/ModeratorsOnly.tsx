import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { useMe } from '@/src/hooks/sync/useRecords';

/** For a screen that anyone but a moderator reaches only by its address. */
export function ModeratorsOnly({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  if (me?.role === 'moderator') return children;

  return (
    <MembersOnly needsNoRecords>
      <Screen>
        {me && (
          <Signpost
            icon={ShieldOff}
            title={t('moderation.restricted')}
            message={t('moderation.restrictedMessage')}
          />
        )}
      </Screen>
    </MembersOnly>
  );
}
