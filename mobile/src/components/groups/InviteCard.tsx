import type { Invite } from '@cengia/core/groups';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Note } from '@/src/components/ui/Note';
import { Scene } from '@/src/components/ui/Scene';
import { Text } from '@/src/components/ui/Text';

export function InviteCard({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="gap-0 p-0">
      <View className="h-36">
        <Scene seed={invite.groupId} />
      </View>
      <View className="gap-1.5 p-4">
        <Text role="heading" variant="heading">
          {invite.name}
        </Text>
        <View className="flex-row flex-wrap gap-x-3 gap-y-0.5">
          <Note icon={UserRound} text={t('invite.join.runBy', { name: invite.ownerName })} />
          <Note icon={Users} text={t('groups.memberCount', { count: invite.memberCount })} />
        </View>
      </View>
    </Card>
  );
}
