import type { Group } from '@cengia/core/groups';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradeStrip } from '@/src/components/lists/GradeStrip';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Note } from '@/src/components/ui/Note';
import { Scene } from '@/src/components/ui/Scene';
import { Text } from '@/src/components/ui/Text';
import { useNextOuting } from '@/src/hooks/outings/useOutings';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { GroupFacts } from './GroupFacts';

export function GroupCard({ group, routeIds }: { group: Group; routeIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const next = useNextOuting(group.id);

  return (
    <Card
      className="flex-row items-center p-0 pr-3"
      onPress={() => router.push(`/group/${group.id}`)}
    >
      <View className="min-h-24 w-1/4 self-stretch overflow-hidden">
        <View className="w-64 grow">
          <Scene seed={group.id} />
        </View>
      </View>
      <View className="flex-1 gap-1 py-3">
        <Text variant="name">{group.name}</Text>
        <GroupFacts group={group} routeCount={routeIds.length} />
        {next && (
          <Note
            icon={CalendarDays}
            tone="pine"
            text={t('groups.nextOuting', { day: format.day(next.date, 'withWeekday') })}
          />
        )}
        <GradeStrip routeIds={routeIds} />
      </View>
      <Icon as={ChevronRight} tone="faint" size={18} />
    </Card>
  );
}
