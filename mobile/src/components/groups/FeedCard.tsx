import type { FeedEntry } from '@cengia/core/groups';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAge } from '../../hooks/useAge';
import { useCatalogue } from '../../hooks/useCatalogue';
import { ConditionTags } from '../conditions/ConditionTags';
import { MemberLink } from '../members/MemberLink';
import { RouteSummary } from '../route/RouteRow';
import { Card } from '../ui/Card';
import { Stars } from '../ui/Stars';
import { Text } from '../ui/Text';
import { Touch } from '../ui/Touch';

export const FeedCard = memo(function FeedCard({ entry }: { entry: FeedEntry }): ReactNode {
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
});
