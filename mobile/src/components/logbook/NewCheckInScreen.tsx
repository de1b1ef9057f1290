import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNewId } from '@/src/hooks/sync/useNewId';
import { useToday } from '@/src/hooks/time/useToday';

import { CheckInEditor } from './CheckInEditor';

export function NewCheckInScreen({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const id = useNewId();

  return (
    <CheckInEditor
      id={id}
      title={t('logbook.checkIn')}
      route={route}
      initial={{
        date: today,
        datePrecision: 'day',
        note: null,
        rating: null,
        conditions: [],
        times: null,
        partners: [],
        keptPrivate: false,
      }}
      toWrite={(values) => ({
        kind: 'createCheckIn',
        payload: { ...values, id, routeId: route.id, imported: false },
      })}
    />
  );
}
