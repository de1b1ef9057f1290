import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/src/components/ui/Section';
import { useOutings } from '@/src/hooks/outings/useOutings';
import { useToday } from '@/src/hooks/time/useToday';

import { OutingCard } from './OutingCard';

export function NextOuting({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();

  const next = useOutings()?.find(
    (outing) => outing.groupId === groupId && outing.date >= today && !outing.cancelled,
  );

  return (
    next && (
      <Section title={t('outings.next')}>
        {/* On the group's own page its name goes without saying. */}
        <OutingCard outing={{ ...next, groupId: null }} />
      </Section>
    )
  );
}
