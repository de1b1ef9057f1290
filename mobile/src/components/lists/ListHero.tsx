import type { LucideIcon } from 'lucide-react-native';
import Mountain from 'lucide-react-native/icons/mountain';
import type { ReactNode } from 'react';

import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { Ridge } from '@/src/components/ui/Ridge';
import { Text } from '@/src/components/ui/Text';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';

import { ClimbedRing } from './ClimbedRing';
import { ListTotals } from './ListTotals';

interface Props {
  list: { id: string; name: string; note: string | null };
  routeIds: string[];
  icon?: LucideIcon;
  /** Short lines under the count, such as who can see it. */
  children?: ReactNode;
}

export function ListHero({ list, routeIds, icon = Mountain, children }: Props): ReactNode {
  return (
    <Card className="pb-12">
      <Contours seed={list.id} />
      <Ridge seed={list.id} />

      <ClimbedRing
        icon={icon}
        routeIds={routeIds}
        timesClimbed={useTimesClimbed()}
        title={
          <Text role="heading" variant="heading">
            {list.name}
          </Text>
        }
      >
        {children}
      </ClimbedRing>

      {list.note !== null && <Text>{list.note}</Text>}
      <ListTotals routeIds={routeIds} />
    </Card>
  );
}
