import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '@/src/components/ui/Tag';
import type { PartStatus } from '@/src/lib/packs/inventory';

const LOOKS = {
  saved: { icon: Check, tone: 'ink' },
  outdated: { icon: RefreshCw, tone: 'faint' },
  missing: { icon: CircleDashed, tone: 'rust' },
} as const;

/** What of one route is on the phone, and what is not. */
export function PartTags({ partStatuses }: { partStatuses: PartStatus[] }): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {partStatuses.map(({ part, state }) => {
        const name = t(`packs.part.${part}`);

        return (
          <Tag key={part} {...LOOKS[state]} label={t(`packs.state.${state}`, { part: name })} />
        );
      })}
    </View>
  );
}
