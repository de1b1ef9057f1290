import { groupApi } from '@cengia/core/groups';
import { Redirect } from 'expo-router';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { JoinButton } from '@/src/components/invites/JoinButton';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { Note } from '@/src/components/ui/Note';
import { RemoteStatus } from '@/src/components/ui/Remote';
import { Screen } from '@/src/components/ui/Screen';
import { useRemote } from '@/src/hooks/remote/useRemote';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { hasStatus } from '@/src/lib/api/errors';

import { GroupTerms } from './GroupTerms';
import { InviteCard } from './InviteCard';
import { InviteRefusal } from './InviteRefusal';

export function InviteScreen({ inviteCode }: { inviteCode: string }): ReactNode {
  const { t } = useTranslation();
  const joined = useRecords('group')?.find((group) => group.inviteCode === inviteCode);
  const query = useRemote(groupApi.invite, { params: { inviteCode } });

  if (joined) return <Redirect href={`/group/${joined.id}`} />;
  if (hasStatus(query.error, 404)) return <NotFoundScreen kind="group" />;

  const invite = query.data;
  const standing = invite?.standing;
  const refused = standing === 'full' || standing === 'removed';
  const payload = { inviteCode, id: invite?.groupId, name: invite?.name };

  // For a member, the pull that brings the group has not got through yet.
  const footer =
    standing === 'member' ? (
      <Note icon={CloudDownload} text={t('invite.join.joined')} />
    ) : (
      <JoinButton
        joining={{ kind: 'joinGroup', payload }}
        signInReason={t('invite.join.signInReason')}
      />
    );

  return (
    <Screen title={t('invite.join.title')} footer={!refused && footer}>
      <RemoteStatus query={query} />
      {invite && <InviteCard invite={invite} />}
      {refused ? <InviteRefusal standing={standing} /> : <GroupTerms />}
    </Screen>
  );
}
