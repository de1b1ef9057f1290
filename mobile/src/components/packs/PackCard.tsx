import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { usePackStatus } from '@/src/hooks/packs/usePackStatus';
import type { Pack } from '@/src/lib/packs/tables';

import { PackSummary } from './PackSummary';

/** A pack at a glance. It opens the pack route by route. */
export function PackCard({ pack, named }: { pack: Pack; named?: boolean }): ReactNode {
  const status = usePackStatus(pack.routeIds);

  return (
    <Card
      className="w-full flex-row items-center p-3"
      onPress={() => router.push(`/offline/${pack.id}`)}
    >
      <PackSummary status={status}>{named && <Text variant="name">{pack.name}</Text>}</PackSummary>
      <Icon as={ChevronRight} tone="faint" size={18} />
    </Card>
  );
}
