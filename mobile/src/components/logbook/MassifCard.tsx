import type { MassifProgress } from '@cengia/core/logbook';
import { massifNames } from '@cengia/core/massifs';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteTally } from '@/src/components/massif/RouteTally';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';

export function MassifCard({ massif, climbedCount }: MassifProgress): ReactNode {
  const { t, i18n } = useTranslation();
  const [name] = massifNames(massif, i18n.language);
  const total = massif.routes.length;

  return (
    <Card className="gap-2 py-3" onPress={() => router.push(`/massif/${massif.id}`)}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="name" className="shrink grow">
          {name}
        </Text>
        {climbedCount === total && <Icon as={CircleCheck} tone="sky" size={16} />}
        <Text variant="digits" tone={climbedCount === total ? 'sky' : 'faint'}>
          {t('logbook.progress', { done: climbedCount, total })}
        </Text>
      </View>

      <RouteTally routes={massif.routes} />
    </Card>
  );
}
