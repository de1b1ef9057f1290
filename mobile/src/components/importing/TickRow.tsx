import type { Route } from '@cengia/core/routes';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RouteRow, RouteSummary } from '@/src/components/route/RouteRow';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Note } from '@/src/components/ui/Note';
import { Touch } from '@/src/components/ui/Touch';
import { useSignInRequest } from '@/src/store/signInRequest';

interface Props {
  route: Route;
  ticked: boolean;
  /** A route that is in the logbook already cannot be ticked. */
  timesClimbed: number | undefined;
  onToggle: () => void;
}

export function TickRow({ route, ticked, timesClimbed, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const isLoggedNext = useSignInRequest(({ routeToLog }) => routeToLog === route.id);

  if (timesClimbed || isLoggedNext) {
    return (
      <RouteRow route={route} timesClimbed={timesClimbed}>
        {isLoggedNext && <Note icon={Flag} tone="pine" text={t('welcome.import.loggedNext')} />}
      </RouteRow>
    );
  }

  const box = ticked ? 'border-pine bg-pine' : 'border-faint';

  return (
    <Touch role="checkbox" aria-checked={ticked} onPress={onToggle}>
      <Card className={`flex-row items-center p-3 ${ticked ? 'border-pine' : ''}`}>
        <RouteSummary route={route} />
        <View className={`h-7 w-7 items-center justify-center rounded-lg border ${box}`}>
          {ticked && <Icon as={Check} tone="inverse" size={18} />}
        </View>
      </Card>
    </Touch>
  );
}
