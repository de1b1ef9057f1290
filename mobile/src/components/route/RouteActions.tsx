import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StartRouteButton } from '@/src/components/day/StartDayButton';
import { AddToListButton } from '@/src/components/lists/AddToListButton';
import { ExportGpxButton } from '@/src/components/tracks/ExportGpxButton';
import { Button } from '@/src/components/ui/Button';
import { useAsMember } from '@/src/hooks/account/useAsMember';
import { useLargeText } from '@/src/hooks/ui/useLargeText';

/** Half of a row, or all of it with large text. */
function Cell({ children }: { children: ReactNode }): ReactNode {
  const isLarge = useLargeText();

  return <View className={`grow flex-row gap-2 ${isLarge ? 'w-full' : 'w-2/5'}`}>{children}</View>;
}

export function RouteActions({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const asMember = useAsMember();

  function checkIn(): void {
    asMember(t('logbook.signInReason'), () => router.push(`/route/${route.id}/check-in`), route.id);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Cell>
        <Button
          kind="main"
          className="flex-1 px-2"
          icon={Flag}
          label={t('logbook.checkIn')}
          onPress={checkIn}
        />
      </Cell>
      <Cell>
        <Button
          className="flex-1 px-2"
          icon={CalendarPlus}
          label={t('plan.open')}
          onPress={() => router.push(`/route/${route.id}/plan`)}
        />
      </Cell>
      <View className="w-full flex-row items-center gap-2">
        <StartRouteButton routeId={route.id} />
        <AddToListButton route={route} />
        <ExportGpxButton route={route} />
      </View>
    </View>
  );
}
