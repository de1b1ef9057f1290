import { clockAt, dayAt, writeClockTime } from '@cengia/core/daylight';
import type { Outing } from '@cengia/core/outings';
import type { Route } from '@cengia/core/routes';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { useOutdatedTold } from '@/src/hooks/outings/useToldHome';
import { useFormat } from '@/src/hooks/ui/useFormat';

/** Nobody at home hears that a day is off, and they would call out a rescue for it. */
export function OutdatedToldNote({ outing, route }: { outing: Outing; route: Route }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const told = useOutdatedTold(outing);
  if (!told) return null;

  return (
    <Banner
      icon={Send}
      tone="rust"
      title={t('tellSomeone.outdated.title', {
        time: writeClockTime(clockAt(route, told.alarmAt)),
        day: format.day(dayAt(route, told.alarmAt), 'spelledOut'),
      })}
      message={t('tellSomeone.outdated.message')}
    />
  );
}
