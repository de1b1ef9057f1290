import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapIcon from 'lucide-react-native/icons/map';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RouteIcon from 'lucide-react-native/icons/route';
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

const ICONS = { track: RouteIcon, conditions: CloudSun, tips: Lightbulb, map: MapIcon };

interface Props {
  partStatuses: PartStatus[];
  /** Nothing has been asked for yet, so nothing is missing: it only names the parts. */
  offered?: boolean;
}

/** What of one route is on the phone, and what is not. */
export function PartTags({ partStatuses, offered }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {partStatuses.map(({ part, state }) => {
        const name = t(`packs.part.${part}`);
        if (offered) return <Tag key={part} icon={ICONS[part]} label={name} />;

        return (
          <Tag key={part} {...LOOKS[state]} label={t(`packs.state.${state}`, { part: name })} />
        );
      })}
    </View>
  );
}
