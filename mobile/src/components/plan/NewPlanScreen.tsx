import { dayAt } from '@cengia/core/daylight';
import { newOutingSchema } from '@cengia/core/outings';
import { settled, type Timetable, timetableOf } from '@cengia/core/plan';
import type { Route } from '@cengia/core/routes';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StartDayButton } from '@/src/components/day/StartDayButton';
import { NotFoundScreen } from '@/src/components/shell/NotFoundScreen';
import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { useAsMember } from '@/src/hooks/account/useAsMember';
import { useNewId } from '@/src/hooks/forms/useNewId';
import { useDraft } from '@/src/hooks/plan/useDraft';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { useNow } from '@/src/hooks/time/useNow';

import { Planner } from './Planner';
import { Preparations } from './Preparations';

function Actions({ timetable }: { timetable: Timetable }): ReactNode {
  const { t } = useTranslation();
  const asMember = useAsMember();
  const write = useWrite();
  const id = useNewId();
  const { group } = useLocalSearchParams<{ group?: string }>();
  const isToday = timetable.date === dayAt(timetable.routes[0], useNow());

  async function save(): Promise<void> {
    const payload = newOutingSchema.parse({ id, ...settled(timetable) });

    if (!(await write({ kind: 'createOuting', payload }))) return;

    // A group hears of it only once its meeting and its places are set.
    router.replace(group ? `/outing/${id}/edit?group=${group}` : `/outing/${id}`);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {isToday && <StartDayButton className="grow" day={timetable} />}
      <Button
        kind="main"
        className="grow"
        icon={CalendarCheck}
        label={t('plan.save')}
        onPress={() => asMember(t('plan.signInReason'), save)}
      />
    </View>
  );
}

export function NewPlanScreen({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const [day, change] = useDraft(route);

  const timetable = timetableOf(day, useCatalogue().byId);
  if (!timetable) return <NotFoundScreen />;

  return (
    <Screen title={t('plan.title')} footer={<Actions timetable={timetable} />}>
      <Planner timetable={timetable} keptId={route.id} onChange={change}>
        <Preparations timetable={timetable} />
      </Planner>
    </Screen>
  );
}
