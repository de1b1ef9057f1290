import type { Outing } from '@cengia/core/outings';
import { router } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradeTile } from '@/src/components/route/GradeTile';
import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useOrganises } from '@/src/hooks/outings/useOutings';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useToday } from '@/src/hooks/time/useToday';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { meetingText, whenText } from '@/src/lib/i18n/outingText';

import { OutingNotes } from './OutingNotes';

function RouteLink({ routeId, below }: { routeId: string; below: string | null }): ReactNode {
  const { t } = useTranslation();
  const route = useCatalogue().byId.get(routeId);

  return (
    <Touch
      role="link"
      className="min-h-11 flex-row items-center gap-3"
      onPress={() => router.push(`/route/${routeId}`)}
    >
      {route && <GradeTile grade={route} />}
      <View className="flex-1">
        <Text variant="heading" className="text-[20px] leading-[25px]">
          {route?.name ?? t('logbook.unsyncedRoute')}
        </Text>
        {below !== null && (
          <Text variant="small" tone="faint">
            {below}
          </Text>
        )}
      </View>
    </Touch>
  );
}

export function OutingHero({ outing }: { outing: Outing }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const organises = useOrganises(outing);

  const { id, routeIds, date } = outing;
  const meeting = meetingText(t, outing);

  return (
    <Card className="gap-1.5">
      <Contours seed={id} />
      <Text role="heading" variant="label">
        {whenText(t, format, date, today)}
      </Text>

      {routeIds.map((routeId) => (
        <RouteLink
          key={routeId}
          routeId={routeId}
          below={routeId === routeIds.at(-1) ? meeting : null}
        />
      ))}

      <OutingNotes outing={outing} />

      {organises && !meeting && date >= today && (
        <Touch
          className="-mb-2.5 min-h-11 justify-center self-start"
          onPress={() => router.push(`/outing/${id}/edit`)}
        >
          <Note icon={MapPinPlus} tone="pine" text={t('outings.addMeeting')} />
        </Touch>
      )}
    </Card>
  );
}
