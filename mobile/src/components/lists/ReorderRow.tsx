import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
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
  isFirst: boolean;
  isLast: boolean;
  onMove: (by: -1 | 1) => void;
}

export function ReorderRow({ entry: { name, emblem }, isFirst, isLast, onMove }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="flex-row items-center gap-0 p-0 pr-1">
      <Sortable.Handle>
        <View testID="drag-handle" className="h-14 w-11 items-center justify-center">
          <Icon as={GripVertical} tone="faint" />
        </View>
      </Sortable.Handle>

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
