import { writeClockTime } from '@cengia/core/daylight';
import type { Outing } from '@cengia/core/outings';
import type { Timetable } from '@cengia/core/plan';
import { isClosedOn } from '@cengia/core/routes';
import Archive from 'lucide-react-native/icons/archive';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HazardBanners } from '@/src/components/conditions/HazardBanners';
import { ClosureBanner } from '@/src/components/route/Closure';
import { Banner } from '@/src/components/ui/Banner';

interface Props {
  outing: Outing;
  timetable: Timetable;
}

/** What to read before answering. */
export function OutingWarnings({ outing: { meetAt }, timetable }: Props): ReactNode {
  const { t } = useTranslation();
  const { routes, date, start } = timetable;

  // Several routes have theirs in the timetable alone, where it is plain whose they are.
  const only = routes.length === 1 ? routes[0] : undefined;

  return (
    <>
      {only?.closure && isClosedOn(only.closure, date) && (
        <ClosureBanner closure={only.closure} on={date} />
      )}
      {only && <HazardBanners route={only} />}

      {routes.map(
        ({ id, name, retired }) =>
          retired && (
            <Banner key={id} icon={Archive} tone="alarm" title={t('outings.retired', { name })} />
          ),
      )}

      {meetAt !== null && start !== null && start < meetAt && (
        <Banner
          icon={Clock}
          tone="rust"
          title={t('outings.startsBeforeMeeting', { time: writeClockTime(start) })}
        />
      )}
    </>
  );
}
