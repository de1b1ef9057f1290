import { closeBy } from '@cengia/core/guide';
import type { Route } from '@cengia/core/routes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteRow } from '@/src/components/route/RouteRow';
import { Section } from '@/src/components/ui/Section';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useFormat } from '@/src/hooks/ui/useFormat';

export function CloseBy({ route: here }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { byId } = useCatalogue();
  const timesClimbed = useTimesClimbed();

  const neighbours = closeBy(here, byId.values());
  if (neighbours.length === 0) return null;

  return (
    <Section title={t('guide.closeBy')}>
      {neighbours.map(({ route, metres, shares }) => (
        <RouteRow
          key={route.id}
          route={route}
          timesClimbed={timesClimbed.get(route.id)}
          whereabouts={
            shares
              ? t(`guide.shares.${shares}`)
              : t('guide.away', { distance: format.distance(metres) })
          }
          onPress={() => router.push(`/route/${route.id}`)}
        />
      ))}
    </Section>
  );
}
