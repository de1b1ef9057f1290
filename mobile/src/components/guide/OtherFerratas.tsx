import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradeTile } from '@/src/components/route/GradeTile';
import { RouteWarnings } from '@/src/components/route/RouteWarnings';
import { Card } from '@/src/components/ui/Card';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { useOtherFerratas } from '@/src/hooks/routes/useOtherFerratas';

/** The other ferratas of the day. The figures of their own days would only mislead here. */
export function OtherFerratas({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const others = useOtherFerratas(route);
  if (others.length === 0) return null;

  return (
    <Section title={t('guide.alsoTakes')}>
      {others.map((other) => (
        <Card
          key={other.id}
          className="flex-row items-center p-3"
          onPress={() => router.push(`/route/${other.id}`)}
        >
          <GradeTile grade={other} />
          <View className="flex-1 gap-0.5">
            <Text variant="name">{other.name}</Text>
            <Text variant="small" tone="faint">
              {t(`route.grade.k${other.difficulty}`)}
              {other.retired && ` · ${t('route.retired')}`}
            </Text>
            <RouteWarnings route={other} />
          </View>
        </Card>
      ))}
    </Section>
  );
}
