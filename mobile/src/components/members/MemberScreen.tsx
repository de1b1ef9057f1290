import { profileApi } from '@cengia/core/profiles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockButton } from '@/src/components/blocks/BlockButton';
import { ReportButton } from '@/src/components/reports/ReportButton';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { RemoteStatus } from '@/src/components/ui/Remote';
import { Screen } from '@/src/components/ui/Screen';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useRemote } from '@/src/hooks/remote/useRemote';
import { hasStatus } from '@/src/lib/api/errors';

import { MemberProfile } from './MemberProfile';

export function MemberScreen({ id, firstTab }: { id: string; firstTab?: string }): ReactNode {
  const { t } = useTranslation();
  const isOwn = useAccount()?.id === id;
  const query = useRemote(profileApi.get, { params: { id } });
  const profile = query.data;

  if (hasStatus(query.error, 404)) return <NotFoundScreen />;

  const status = <RemoteStatus alone query={query} />;

  return (
    <Screen
      title={t(isOwn ? 'members.ownTitle' : 'members.title')}
      scrolls={!profile}
      actions={
        profile && (
          <>
            <BlockButton member={profile} />
            <ReportButton target={{ type: 'profile', id: profile.id }} author={profile} />
          </>
        )
      }
    >
      {profile ? <MemberProfile profile={profile} firstTab={firstTab} status={status} /> : status}
    </Screen>
  );
}
