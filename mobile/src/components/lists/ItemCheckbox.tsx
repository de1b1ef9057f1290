import type { ListItemKey } from '@cengia/core/lists';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Touch } from '@/src/components/ui/Touch';

interface Props {
  item: ListItemKey;
  listed: boolean;
  onAdd: (item: ListItemKey) => unknown;
  onRemove: (item: ListItemKey) => unknown;
  children: ReactNode;
}

/** A card that puts one route on one list, or takes it off. */
export function ItemCheckbox({ item, listed, onAdd, onRemove, children }: Props): ReactNode {
  const mark = listed ? 'border-pine bg-pine' : 'border-line bg-well';

  return (
    <Touch role="checkbox" aria-checked={listed} onPress={() => (listed ? onRemove : onAdd)(item)}>
      <Card className="flex-row items-center p-3">
        {children}
        <View className={`h-8 w-8 items-center justify-center rounded-full border ${mark}`}>
          <Icon as={listed ? Check : Plus} tone={listed ? 'inverse' : 'ink'} size={18} />
        </View>
      </Card>
    </Touch>
  );
}
