import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '../../hooks/useRecords';
import { MembersOnly } from '../auth/MembersOnly';
import { Screen } from '../ui/Screen';
import { Signpost } from '../ui/Signpost';

/** For a screen that anyone but a moderator reaches only by its address. */
export function ModeratorsOnly({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  if (me?.role === 'moderator') return children;

  return (
    <MembersOnly>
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
