import type { Outing } from '@cengia/core/outings';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { PackNote } from '@/src/components/packs/PackSummary';
import { Note } from '@/src/components/ui/Note';
import { useUnlogged } from '@/src/hooks/outings/useOutings';
import { usePacks } from '@/src/hooks/packs/usePacks';
import { usePackStatus } from '@/src/hooks/packs/usePackStatus';
import { useRecords } from '@/src/hooks/sync/useRecords';

interface Props {
  outing: Outing;
  withPack?: boolean;
  /** Further notes, which come first. */
  children?: ReactNode;
}

/** How an outing stands: cancelled, logged, saved for offline, in a group, or not yet sent. */
export function OutingNotes({ outing, withPack = true, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { id, groupId, routeIds, cancelled } = outing;

  const group = useRecords('group')?.find((each) => each.id === groupId);
  const isSaved = usePacks().some((pack) => pack.id === id);
  const isLogged = useUnlogged(outing).length === 0;
  const status = usePackStatus(routeIds);

  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-0.5">
      {cancelled && <Note icon={CalendarX} tone="alarm" text={t('outings.cancelled')} />}
      {children}
      {isLogged && <Note icon={CircleCheck} tone="sky" text={t('outings.logged')} />}
      {withPack && isSaved && <PackNote status={status} />}
      {group && <Note icon={Users} text={group.name} />}
      <UnsentMark record={`outing:${id}`} part={`outingAnswer:${id}`} />
    </View>
  );
}
