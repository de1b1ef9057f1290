import type { Suggestion } from '@cengia/core/suggestions';
import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteRow, RouteSummary } from '@/src/components/route/RouteRow';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Ridge } from '@/src/components/ui/Ridge';
import { Row } from '@/src/components/ui/Row';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { useSuggestions } from '@/src/hooks/routes/useSuggestions';
import { useFormat } from '@/src/hooks/ui/useFormat';

function Distance({ metres }: { metres: number }): ReactNode {
  return (
    <Text variant="digits" tone="pine" className="font-figure">
      {useFormat().distance(metres)}
    </Text>
  );
}

function NearestCard({ route, distanceM }: Suggestion): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="gap-2.5 p-3 pb-12" onPress={() => router.push(`/route/${route.id}`)}>
      <Ridge seed={route.id} colour="pine" />

      <View className="flex-row items-center gap-1.5">
        <Icon as={Compass} tone="pine" size={15} />
        <Text variant="label" tone="pine" className="flex-1">
          {t('suggestions.nearest')}
        </Text>
        <Distance metres={distanceM} />
      </View>

      <View className="flex-row">
        <RouteSummary route={route} />
      </View>
    </Card>
  );
}

export function WhatNext(): ReactNode {
  const { t } = useTranslation();
  const suggestions = useSuggestions();
  const [first, ...others] = suggestions?.nearest ?? [];

  if (!suggestions || !first) {
    return (
      <Section title={t('suggestions.title')}>
        <Card className="py-2.5">
          <Row
            icon={Compass}
            label={t('common.findRoute')}
            detail={t(suggestions ? 'suggestions.noneLeft' : 'suggestions.afterFirstClimb')}
            onPress={() => router.navigate('/')}
          />
        </Card>
      </Section>
    );
  }

  const { origin, hardestGrade: grade } = suggestions;

  return (
    <Section title={t('suggestions.title')}>
      <Text variant="small" tone="faint">
        {origin
          ? t('suggestions.nearClimb', { route: origin.name, grade })
          : t('suggestions.nearPhone', { grade })}
      </Text>

      <NearestCard {...first} />
      {others.map(({ route, distanceM }) => (
        <RouteRow
          key={route.id}
          route={route}
          end={<Distance metres={distanceM} />}
          onPress={() => router.push(`/route/${route.id}`)}
        />
      ))}
    </Section>
  );
}
