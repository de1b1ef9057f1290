import type { Outing } from '@cengia/core/outings';
import { type PlannedDay, settled, type Timetable, timetableOf } from '@cengia/core/plan';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { Button } from '@/src/components/ui/Button';
import { OfflineHint } from '@/src/components/ui/OfflineHint';
import { Screen } from '@/src/components/ui/Screen';
import { useLeaveGuard } from '@/src/hooks/forms/useLeaveGuard';
import { useOrganises } from '@/src/hooks/outings/useOutings';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { changedFields } from '@/src/utils/changedFields';

import { Planner } from './Planner';

/** The outing's people see nothing of it until it is saved. */
export function OutingPlanScreen({ outing }: { outing: Outing }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const organises = useOrganises(outing);
  const [day, setDay] = useState<PlannedDay>(outing);
  const leave = useLeaveGuard(Object.keys(changedFields(outing, day)).length > 0);

  const timetable = timetableOf(day, useCatalogue().byId);
  if (!timetable || !organises) return <NotFoundScreen />;

  async function save(planned: Timetable): Promise<void> {
    const changes = changedFields(outing, settled(planned));
    const isSame = Object.keys(changes).length === 0;

    if (isSame || (await write({ kind: 'editOuting', payload: { id: outing.id, changes } })))
      leave();
  }

  return (
    <Screen
      kind="form"
      title={t('plan.title')}
      footer={
        <>
          <OfflineHint />
          <Button kind="main" label={t('common.save')} onPress={() => save(timetable)} />
        </>
      }
    >
      <Planner timetable={timetable} onChange={setDay} />
    </Screen>
  );
}
