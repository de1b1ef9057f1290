import { timetableOf } from '@cengia/core/plan';
import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { Screen } from '@/src/components/ui/Screen';
import { useDraft } from '@/src/hooks/plan/useDraft';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';

import { Planner } from './Planner';

export function NewPlanScreen({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const [day, change] = useDraft(route);

  const timetable = timetableOf(day, useCatalogue().byId);
  if (!timetable) return <NotFoundScreen />;

  return (
    <Screen title={t('plan.title')}>
      <Planner timetable={timetable} onChange={change} />
    </Screen>
  );
}
