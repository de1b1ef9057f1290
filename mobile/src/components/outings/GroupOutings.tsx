import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/src/components/ui/Section';
import { Signpost } from '@/src/components/ui/Signpost';
import { useOutings } from '@/src/hooks/outings/useOutings';
import { useToday } from '@/src/hooks/time/useToday';

import { Programme } from './OutingRow';
import { PlanOutingButton } from './PlanOutingButton';

/** The Outings screen has the rest. */
const PAST_SHOWN = 5;

export function GroupOutings({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();

  // On the group's own page its name goes without saying.
  const outings = (useOutings() ?? [])
    .filter((outing) => outing.groupId === groupId)
    .map((outing) => ({ ...outing, groupId: null }));
  const coming = outings.filter(({ date }) => date >= today);
  const past = outings.filter(({ date }) => date < today).reverse();

  if (outings.length === 0) {
    return (
      <Signpost icon={CalendarDays} title={t('outings.none')} message={t('outings.noneInGroup')}>
        <PlanOutingButton groupId={groupId} />
      </Signpost>
    );
  }

  return (
    <>
      <PlanOutingButton groupId={groupId} />
      {coming.length > 0 && <Programme outings={coming} />}
      {past.length > 0 && (
        <Section title={t('outings.latest')}>
          <Programme outings={past.slice(0, PAST_SHOWN)} />
        </Section>
      )}
    </>
  );
}
