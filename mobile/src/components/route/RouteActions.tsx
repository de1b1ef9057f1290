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

export function RouteActions({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const asMember = useAsMember();

  function checkIn(): void {
    asMember(t('logbook.signInReason'), () => router.push(`/route/${route.id}/check-in`), route.id);
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="main"
          className="grow-[6]"
          icon={Flag}
          label={t('logbook.checkIn')}
          onPress={checkIn}
        />
        <Button
          className="grow"
          icon={CalendarPlus}
          label={t('plan.open')}
          onPress={() => router.push(`/route/${route.id}/plan`)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <StartRouteButton routeId={route.id} />
        <AddToListButton route={route} />
        <ExportGpxButton route={route} />
      </View>
    </View>
  );
}
