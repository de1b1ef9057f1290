import { groupApi } from '@cengia/core/groups';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { Portrait } from '@/src/components/ui/Portrait';
import { Ridge } from '@/src/components/ui/Ridge';
import { Text } from '@/src/components/ui/Text';
import { useRemote } from '@/src/hooks/remote/useRemote';
import { useMe } from '@/src/hooks/sync/useRecords';

import { GroupFacts } from './GroupFacts';
import type { JoinedGroup } from './WithGroup';

const PORTRAITS = 6;

export function GroupHero({ group, list, items }: JoinedGroup): ReactNode {
  const me = useMe();
  const { data } = useRemote(groupApi.get, group.inviteCode ? { params: { id: group.id } } : null);
  // With no signal, the one member whom the phone knows is its own.
  const members = data?.members ?? (me ? [me] : []);

  return (
    <Card className="gap-2 pb-12">
      <Contours seed={group.id} />
      <Ridge seed={group.id} colour="pine" />

      <View className="-ml-0.5 min-h-11 flex-row items-center">
        {members.slice(0, PORTRAITS).map((member) => (
          <View key={member.id} className="-mr-1 rounded-full border-2 border-card">
            <Portrait member={member} />
          </View>
        ))}
      </View>

      <Text role="heading" variant="heading">
        {group.name}
      </Text>
      <GroupFacts group={group} routeCount={items.length} />
      {list.note !== null && <Text>{list.note}</Text>}
      <UnsentMark record={`list:${list.id}`} />
    </Card>
  );
}
