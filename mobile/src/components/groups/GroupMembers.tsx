import { type Group, groupApi, type GroupMember, MEMBERS_PER_GROUP } from '@cengia/core/groups';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberLink } from '@/src/components/members/MemberLink';
import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { Card } from '@/src/components/ui/Card';
import { IconButton } from '@/src/components/ui/IconButton';
import { RemoteStatus } from '@/src/components/ui/Remote';
import { Section } from '@/src/components/ui/Section';
import { Tag } from '@/src/components/ui/Tag';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useRemote } from '@/src/hooks/remote/useRemote';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { askToConfirm } from '@/src/store/confirmation';

function MemberRow({ group, member }: { group: Group; member: GroupMember }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const write = useWrite();
  const mayRemove = useAccount()?.id === group.ownerId && member.role === 'member';

  const name = member.displayName;
  const day = format.dayOf(member.joinedAt);

  async function remove(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('groups.members.removeTitle', { name }),
      message: t('groups.members.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!confirmed) return;

    await write({ kind: 'removeGroupMember', payload: { id: group.id, userId: member.id, name } });
  }

  return (
    <View>
      <View className="flex-row items-center gap-2">
        <MemberLink member={member} detail={t('groups.members.since', { day })} />
        {member.role === 'owner' && <Tag tone="rust" label={t('groups.members.owner')} />}
        {mayRemove && (
          <IconButton
            shape="bare"
            tone="faint"
            icon={UserMinus}
            label={`${t('common.remove')}: ${name}`}
            onPress={remove}
          />
        )}
      </View>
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
              <MemberRow key={member.id} group={group} member={member} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
