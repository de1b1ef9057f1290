import type { Group } from '@cengia/core/groups';
import Mountain from 'lucide-react-native/icons/mountain';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { Note } from '@/src/components/ui/Note';

export function GroupFacts({ group, routeCount }: { group: Group; routeCount: number }): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-0.5">
      <Note icon={Users} text={t('groups.memberCount', { count: group.memberCount })} />
      <Note icon={Mountain} text={t('lists.routeCount', { count: routeCount })} />
      <UnsentMark record={`group:${group.id}`} />
    </View>
  );
}
