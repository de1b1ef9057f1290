import type { Route } from '@cengia/core/routes';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../hooks/useToday';
import { CheckInEditor } from './CheckInEditor';

export function NewCheckInScreen({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  // Made as the form opens, so that however often it is saved, it is one check-in.
  const [id] = useState(() => randomUUID());

  return (
    <CheckInEditor
      id={id}
      title={t('logbook.checkIn')}
      route={route}
      initial={{ date: today, note: null, rating: null, conditions: [] }}
      toWrite={(values) => ({
        kind: 'createCheckIn',
        payload: { ...values, id, routeId: route.id, imported: false },
      })}
    />
  );
}
