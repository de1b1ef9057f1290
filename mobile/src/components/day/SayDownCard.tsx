import { clockAt, writeClockTime } from '@cengia/core/daylight';
import { endOf, givenUp } from '@cengia/core/underway';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { Row } from '@/src/components/ui/Row';
import { type Underway, useKeepDay } from '@/src/hooks/day/useRunningDay';
import { useToldHome } from '@/src/hooks/outings/useToldHome';
import { useServices } from '@/src/hooks/runtime/useServices';
import { sayNotShared } from '@/src/store/toasts';

/** A share sheet does not tell whether a message went, so this never says that it did. */
export function SayDownCard({ day, timetable }: Underway): ReactNode {
  const { t } = useTranslation();
  const { share } = useServices();
  const keep = useKeepDay();
  const told = useToldHome(day);

  const { routes } = timetable;
  const clock = (instant: number): string => writeClockTime(clockAt(routes[0], instant));

  function message(): string {
    const { kind, name } = endOf(day, timetable);
    const turnedOn = givenUp(day, timetable);

    return t(turnedOn ? 'dayEnd.turnedBackMessage' : 'dayEnd.downMessage', {
      routes: turnedOn?.name ?? routes.map((route) => route.name).join(', '),
      end: t(`timetable.to.${kind}`) + (name ? ` (${name})` : ''),
      time: clock(Number(day.backAt)),
    });
  }

  function offer(): void {
    share.text(message()).then(() => keep({ ...day, hasSaidDown: true }), sayNotShared);
  }

  return (
    <Card className="border-pine py-1.5" onPress={offer}>
      <Row
        icon={Send}
        tone="pine"
        label={t('dayEnd.sayDown')}
        detail={told && t('dayEnd.alarmAt', { time: clock(told.alarmAt) })}
      />
    </Card>
  );
}
