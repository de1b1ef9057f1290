import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';

export interface Entry {
  id: string;
  name: string;
  /** Stands before the name, such as a route's grade. */
  emblem?: ReactNode;
}

interface Props {
  entry: Entry;
  handle: ReactNode;
  isFirst: boolean;
  isLast: boolean;
  onMove: (by: -1 | 1) => void;
}

export function ReorderRow({
  entry: { name, emblem },
  handle,
  isFirst,
  isLast,
  onMove,
}: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="flex-row items-center gap-0 p-0 pr-1">
      {handle}

      <View className="flex-1 flex-row items-center gap-2.5 py-2">
        {emblem}
        <Text variant="smallStrong" className="flex-1">
          {name}
        </Text>
      </View>

      <IconButton
        shape="bare"
        icon={ChevronUp}
        label={t('lists.order.up', { name })}
        disabled={isFirst}
        onPress={() => onMove(-1)}
      />
      <IconButton
        shape="bare"
        icon={ChevronDown}
        label={t('lists.order.down', { name })}
        disabled={isLast}
        onPress={() => onMove(1)}
      />
    </Card>
  );
}
