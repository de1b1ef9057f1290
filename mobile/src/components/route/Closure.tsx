import { type Closure, isClosedOn } from '@cengia/core/routes';
import { closureText } from '@cengia/core/wording';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { Note } from '@/src/components/ui/Note';
import { useToday } from '@/src/hooks/time/useToday';
import { useFormat } from '@/src/hooks/ui/useFormat';

interface Props {
  closure: Closure;
  /** The day that is being planned, where it may not be today. */
  on?: string;
}

/** One line for a row or a card, while the closure is in force. */
export function ClosureNote({ closure, on }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  if (!isClosedOn(closure, on ?? today)) return null;

  const text = t('route.closure.short', { day: format.day(closure.checkedOn) });

  return <Note icon={TriangleAlert} tone="alarm" text={text} />;
}

/** The whole closure. A yearly one shows out of season too, for those who plan ahead. */
export function ClosureBanner({ closure, on }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const closed = isClosedOn(closure, on ?? today);

  return (
    <Banner
      icon={closed ? TriangleAlert : CalendarX}
      tone={closed ? 'alarm' : 'ink'}
      {...closureText(t, format, closure)}
    />
  );
}
