import { type Group, groupApi, type GroupMember, MEMBERS_PER_GROUP } from '@cengia/core/groups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberRow } from '@/src/components/members/MemberRow';
import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { Card } from '@/src/components/ui/Card';
import { RemoteStatus } from '@/src/components/ui/Remote';
import { Section } from '@/src/components/ui/Section';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useRemote } from '@/src/hooks/remote/useRemote';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { useFormat } from '@/src/hooks/ui/useFormat';

function GroupMemberRow({ group, member }: { group: Group; member: GroupMember }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useWrite();
  const mayRemove = useAccount()?.id === group.ownerId && member.role === 'member';

  const since = t('groups.members.since', { day: format.dayOf(member.joinedAt) });
  const payload = { id: group.id, userId: member.id, name: member.displayName };

  return (
    <View>
      <MemberRow
        member={member}
        detail={member.role === 'owner' ? t('groups.members.owner') : since}
        removal={
          mayRemove && {
            message: t('groups.members.removeMessage'),
            run: () => write({ kind: 'removeGroupMember', payload }),
          }
        }
      />
      <UnsentMark record={`group:${group.id}/${member.id}`} />
    </View>
  );
}

export function GroupMembers({ group }: { group: Group }): ReactNode {
  const { t } = useTranslation();
  const query = useRemote(groupApi.get, { params: { id: group.id } });
  const members = query.data?.members;

  return (
    <>
      <RemoteStatus query={query} />
      {members && (
        <Section
          title={t('groups.members.places', { taken: members.length, total: MEMBERS_PER_GROUP })}
        >
          <Card className="gap-2 p-3">
            {members.map((member) => (
              <GroupMemberRow key={member.id} group={group} member={member} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
