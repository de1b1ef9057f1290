import type { Block } from '@cengia/core/blocks';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberLink } from '@/src/components/members/MemberLink';
import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { CardList } from '@/src/components/ui/CardList';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { useBlocks } from '@/src/hooks/community/useBlocks';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { useAge } from '@/src/hooks/time/useAge';

function BlockedMember({ block }: { block: Block }): ReactNode {
  const { t } = useTranslation();
  const age = useAge();
  const { unblock } = useBlocks();
  const member = { id: block.blockedId, displayName: block.displayName, avatarUrl: null };

  return (
    <Card className="gap-2 p-3">
      <View className="flex-row items-center gap-3">
        <MemberLink member={member} detail={age(block.createdAt)} />
        <Button
          label={t('blocks.unblock')}
          spokenLabel={t('blocks.unblockNamed', { name: member.displayName })}
          onPress={() => unblock(member)}
        />
      </View>
      <UnsentMark record={`block:${member.id}`} />
    </Card>
  );
}

export function BlockedScreen(): ReactNode {
  const { t } = useTranslation();
  const blocks = useRecords('block');

  if (blocks?.length === 0) {
    return (
      <Screen title={t('blocks.title')}>
        <Signpost icon={UserCheck} title={t('blocks.empty')} message={t('blocks.emptyMessage')} />
      </Screen>
    );
  }

  return (
    <Screen title={t('blocks.title')} scrolls={false}>
      <CardList
        data={blocks?.slice().sort((a, b) => a.displayName.localeCompare(b.displayName))}
        keyExtractor={(block) => block.blockedId}
        renderItem={({ item }) => <BlockedMember block={item} />}
        ListHeaderComponent={
          <Text variant="small" tone="faint" className="pb-3">
            {t('blocks.intro')}
          </Text>
        }
      />
    </Screen>
  );
}
