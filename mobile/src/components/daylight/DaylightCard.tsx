import { daylightAt } from '@cengia/core/daylight';
import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { Text } from '@/src/components/ui/Text';
import { useToday } from '@/src/hooks/time/useToday';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { SunTimes } from './SunTimes';

export function DaylightCard({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  const daylight = daylightAt(route, today);
  if (!daylight) return null;

  return (
    <Card className="gap-2.5">
      <Text role="heading" variant="label">
        {t('daylight.onDay', { day: format.day(today, 'withWeekday') })}
      </Text>
      <SunTimes daylight={daylight} />
    </Card>
  );
}
