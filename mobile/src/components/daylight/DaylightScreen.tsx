import { daylightAt } from '@cengia/core/daylight';
import { shiftDay } from '@cengia/core/days';
import type { Route } from '@cengia/core/routes';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HazardBanners } from '@/src/components/conditions/HazardBanners';
import { ClosureBanner } from '@/src/components/route/Closure';
import { RouteRow } from '@/src/components/route/RouteRow';
import { RouteWarnings } from '@/src/components/route/RouteWarnings';
import { DayField } from '@/src/components/ui/DayField';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';
import { useOutingForm } from '@/src/hooks/routes/useOutingForm';
import { useToday } from '@/src/hooks/time/useToday';

import { OutingFields } from './OutingFields';
import { PlanCard } from './PlanCard';

export function DaylightScreen({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [day, setDay] = useState(today);

  const daylight = daylightAt(route, day);
  const { control, outing } = useOutingForm(route, daylight?.sunrise ?? 0);

  return (
    <Screen title={t('daylight.title')}>
      <RouteRow route={{ ...route, closure: null, hazards: [] }} />
      {route.closure && <ClosureBanner closure={route.closure} on={day} />}
      <HazardBanners route={route} />

      <DayField
        label={t('daylight.day')}
        value={day}
        onChange={setDay}
        nearDays={[
          { day: today, label: t('common.today') },
          { day: shiftDay(today, 1), label: t('daylight.tomorrow') },
        ]}
        earliest={today}
      />

      {/* The answer stands below the fields, so that they keep still while it changes. */}
      {daylight ? (
        <>
          <OutingFields route={route} control={control} />
          <RouteWarnings route={route} on={day} />
          <PlanCard daylight={daylight} outing={outing} />
        </>
      ) : (
        <Signpost icon={SunMoon} title={t('daylight.noSun')} message={t('daylight.noSunMessage')} />
      )}
    </Screen>
  );
}
