import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Holding } from '../../lib/packs/inventory';
import { Tag } from '../ui/Tag';

const LOOKS = {
  saved: { icon: Check, tone: 'ink' },
  outdated: { icon: RefreshCw, tone: 'faint' },
  missing: { icon: CircleDashed, tone: 'rust' },
} as const;

/** What of one route is on the phone, and what is not. */
export function PartTags({ holdings }: { holdings: Holding[] }): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {holdings.map(({ part, state }) => (
        <Tag
          key={part}
          {...LOOKS[state]}
          label={t(`packs.state.${state}`, { part: t(`packs.part.${part}`) })}
        />
      ))}
    </View>
  );
}
