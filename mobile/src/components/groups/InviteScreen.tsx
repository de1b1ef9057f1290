import { groupApi } from '@cengia/core/groups';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { RemoteStatus } from '@/src/components/ui/Remote';
import { Screen } from '@/src/components/ui/Screen';
import { useRemote } from '@/src/hooks/remote/useRemote';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { hasStatus } from '@/src/lib/api/errors';

import { GroupTerms } from './GroupTerms';
import { InviteCard } from './InviteCard';
import { InviteRefusal } from './InviteRefusal';
import { JoinButton } from './JoinButton';

export function InviteScreen({ inviteCode }: { inviteCode: string }): ReactNode {
  const { t } = useTranslation();
  const joined = useRecords('group')?.find((group) => group.inviteCode === inviteCode);
  const query = useRemote(groupApi.invite, { params: { inviteCode } });

  if (joined) return <Redirect href={`/group/${joined.id}`} />;
  if (hasStatus(query.error, 404)) return <NotFoundScreen kind="group" />;

  const invite = query.data;
  const standing = invite?.standing;
  const refused = standing === 'full' || standing === 'removed';

  return (
    <Screen
      title={t('invite.join.title')}
      footer={!refused && <JoinButton inviteCode={inviteCode} invite={invite} />}
    >
      <RemoteStatus query={query} />
      {invite && <InviteCard invite={invite} />}
      {refused ? <InviteRefusal standing={standing} /> : <GroupTerms />}
    </Screen>
  );
}
