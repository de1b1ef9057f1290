import type { FeedEntry } from '@cengia/core/groups';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConditionTags } from '@/src/components/conditions/ConditionTags';
import { MemberLink } from '@/src/components/members/MemberLink';
import { RouteSummary } from '@/src/components/route/RouteRow';
import { Card } from '@/src/components/ui/Card';
import { Stars } from '@/src/components/ui/Stars';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useAge } from '@/src/hooks/time/useAge';

export function FeedCard({ entry }: { entry: FeedEntry }): ReactNode {
  const { t } = useTranslation();
  const age = useAge();
  const route = useCatalogue().byId.get(entry.routeId);

  return (
    <Card className="gap-2 p-3 pt-2">
      <View className="flex-row items-center gap-2">
        <MemberLink member={entry.author} detail={age(entry.date)} />
        {entry.rating !== null && <Stars rating={entry.rating} />}
      </View>

      {route ? (
        <Touch
          className="flex-row rounded-lg bg-paper p-2.5"
          onPress={() => router.push(`/route/${route.id}`)}
        >
          <RouteSummary route={route} />
        </Touch>
      ) : (
        <Text tone="faint">{t('logbook.unsyncedRoute')}</Text>
      )}

      <ConditionTags conditions={entry.conditions} />
    </Card>
  );
}
