import { profileApi } from '@cengia/core/profiles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../hooks/useAccount';
import { useRemote } from '../../hooks/useRemote';
import { hasStatus } from '../../lib/api/errors';
import { BlockButton } from '../blocks/BlockButton';
import { NotFoundScreen } from '../shell/NotFoundScreen';
import { RemoteStatus } from '../ui/Remote';
import { Screen } from '../ui/Screen';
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
      actions={profile && <BlockButton member={profile} />}
    >
      {profile ? <MemberProfile profile={profile} firstTab={firstTab} status={status} /> : status}
    </Screen>
  );
}
