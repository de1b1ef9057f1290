import type { Outing } from '@cengia/core/outings';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList, type RowsUnder } from '@/src/components/ui/GroupedList';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { useOutings } from '@/src/hooks/outings/useOutings';
import { useToday } from '@/src/hooks/time/useToday';

import { OutingRow } from './OutingRow';
import { PlanOutingButton } from './PlanOutingButton';

function under(title: string, items: Outing[]): RowsUnder<Outing> {
  const heading = (
    <Text role="heading" variant="label">
      {title}
    </Text>
  );

  return { key: title, heading, items };
}

export function OutingsScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const outings = useOutings();

  const coming = outings?.filter(({ date }) => date >= today) ?? [];
  const past = outings?.filter(({ date }) => date < today).reverse() ?? [];
  const pastYears = [...new Set(past.map(({ date }) => date.slice(0, 4)))].map((year) =>
    under(
      `${t('outings.past')} · ${year}`,
      past.filter(({ date }) => date.startsWith(year)),
    ),
  );

  return (
    <Screen title={t('outings.plural')} scrolls={false} footer={<PlanOutingButton />}>
      <GroupedList
        groups={[under(t('outings.coming'), coming), ...pastYears]}
        keyOf={({ id }) => id}
        rowFor={(outing) => <OutingRow outing={outing} />}
        empty={
          outings && (
            <Signpost
              icon={CalendarDays}
              title={t('outings.none')}
              message={t('outings.noneMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
