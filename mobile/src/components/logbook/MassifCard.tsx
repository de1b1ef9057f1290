import type { MassifProgress } from '@cengia/core/logbook';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { gradeColours } from '@/src/theme/tokens';
import { usePalette } from '@/src/theme/usePalette';

/** A mark for each of a massif's routes. The climbed ones lead, in their grades' colours. */
export function MassifCard({ massif, climbedCount }: MassifProgress): ReactNode {
  const { t } = useTranslation();
  const { line } = usePalette();
  const climbed = useTimesClimbed();

  const total = massif.routes.length;
  const routes = massif.routes
    .slice()
    .sort(
      (a, b) =>
        Number(climbed.has(b.id)) - Number(climbed.has(a.id)) || a.difficulty - b.difficulty,
    );

  return (
    <Card className="gap-2 py-3">
      <View className="flex-row items-center gap-2">
        <Text variant="name" className="flex-1">
          {massif.name}
        </Text>
        {climbedCount === total && <Icon as={CircleCheck} tone="sky" size={16} />}
        <Text variant="digits" tone={climbedCount === total ? 'sky' : 'faint'}>
          {t('logbook.progress', { done: climbedCount, total })}
        </Text>
      </View>

      <View aria-hidden className="flex-row gap-0.5">
        {routes.map(({ id, difficulty }) => (
          <View
            key={id}
            className="h-2 flex-1 rounded-sm"
            style={{ backgroundColor: climbed.has(id) ? gradeColours[difficulty].fill : line }}
          />
        ))}
      </View>
    </Card>
  );
}
