import { endOf, nextStopOf } from '@cengia/core/underway';
import { router, usePathname } from 'expo-router';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { type Underway, useRunningDay } from '@/src/hooks/day/useRunningDay';
import { legText } from '@/src/lib/i18n/planText';

const NOT_UNDER = ['/day', '/emergency'];

function Bar({ day, timetable }: Underway): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  if (NOT_UNDER.includes(usePathname())) return null;

  const next = nextStopOf(day, timetable);
  const [leg, stop] = [timetable.legs[next - 1], timetable.stops[next]];
  const stage =
    day.backAt === null
      ? leg && legText(t, timetable, leg).label
      : t(`timetable.to.${endOf(day, timetable).kind}`);
  const where = `${stage} · ${stop?.route.name}`;

  return (
    // It lies over the room that each screen leaves for the home bar, and leaves that itself.
    <View className="bg-pine" style={{ marginTop: -bottom, paddingBottom: bottom }}>
      <Touch
        aria-label={`${t('day.resume')}: ${where}`}
        className="min-h-12 flex-row items-center gap-2.5 px-4"
        onPress={() => router.navigate('/day')}
      >
        <Icon as={Footprints} tone="inverse" size={18} />
        <Text variant="smallStrong" tone="inverse" numberOfLines={1} className="flex-1">
          {where}
        </Text>
        <Icon as={ChevronUp} tone="inverse" />
      </Touch>
    </View>
  );
}

/** Under every screen while a day is running, to lead back to it. */
export function RunningDayBar(): ReactNode {
  const running = useRunningDay();

  return running && <Bar {...running} />;
}
