import type { Grade, Route } from '@cengia/core/routes';
import { sortRoutes } from '@cengia/core/search';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteRow } from '@/src/components/route/RouteRow';
import { Button } from '@/src/components/ui/Button';
import { Section } from '@/src/components/ui/Section';
import { useTimesClimbed } from '@/src/hooks/logbook/useLogbook';

import { GradeColumns } from './GradeColumns';

/** The spread of grades, over the routes that it can narrow down. */
export function MassifRoutes({ routes }: { routes: Route[] }): ReactNode {
  const { t } = useTranslation();
  const timesClimbed = useTimesClimbed();
  const [grade, setGrade] = useState<Grade | null>(null);

  const shown = sortRoutes(routes, 'grade').filter(
    ({ difficulty }) => grade === null || difficulty === grade,
  );

  return (
    <>
      {routes.length > 1 && <GradeColumns routes={routes} chosen={grade} onChoose={setGrade} />}

      <Section title={t('massif.easiestFirst', { count: shown.length })}>
        {shown.map((route) => (
          <RouteRow
            key={route.id}
            route={route}
            place={route.municipality ?? route.region}
            timesClimbed={timesClimbed.get(route.id)}
            onPress={() => router.push(`/route/${route.id}`)}
          />
        ))}
        {grade !== null && (
          <Button kind="quiet" label={t('massif.allGrades')} onPress={() => setGrade(null)} />
        )}
      </Section>
    </>
  );
}
