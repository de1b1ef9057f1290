import { type Href, router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';

import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';

import { ClimbedRing } from './ClimbedRing';
import { GradeStrip } from './GradeStrip';

interface Props extends Omit<ComponentProps<typeof ClimbedRing>, 'title'> {
  name: string;
  href: Href;
}

export function ListCard({ name, href, children, ...ring }: Props): ReactNode {
  return (
    <Card className="flex-row items-center gap-2 p-3" onPress={() => router.push(href)}>
      <ClimbedRing {...ring} title={<Text variant="name">{name}</Text>}>
        <GradeStrip routeIds={ring.routeIds} />
        {children}
      </ClimbedRing>
      <Icon as={ChevronRight} tone="faint" size={18} />
    </Card>
  );
}
