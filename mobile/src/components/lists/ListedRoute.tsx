import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteSummary } from '@/src/components/route/RouteRow';
import { Card } from '@/src/components/ui/Card';
import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';

interface Props {
  routeId: string;
  timesClimbed?: number;
  note?: string | null;
  /** A button beside the route. */
  end?: ReactNode;
  /** A line at the foot of the card. */
  children?: ReactNode;
}

export function ListedRoute({ routeId, timesClimbed, note, end, children }: Props): ReactNode {
  const { t } = useTranslation();
  const route = useCatalogue().byId.get(routeId);

  return (
    <Card className="gap-2 p-3">
      <View className="flex-row items-center">
        <Touch
          className="min-h-11 flex-1 flex-row items-center"
          onPress={() => router.push(`/route/${routeId}`)}
        >
          {route ? (
            <RouteSummary route={route} timesClimbed={timesClimbed}>
              {route.retired && <Note icon={Archive} tone="alarm" text={t('route.retired')} />}
            </RouteSummary>
          ) : (
            <Text tone="faint">{t('logbook.unsyncedRoute')}</Text>
          )}
        </Touch>
        {end ? <View className="-mr-1.5">{end}</View> : null}
      </View>

      {note ? (
        <View className="rounded-lg bg-well px-3 py-2">
          <Text variant="small">{note}</Text>
        </View>
      ) : null}
      {children}
    </Card>
  );
}
