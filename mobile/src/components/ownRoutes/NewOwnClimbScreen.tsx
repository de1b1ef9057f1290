import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNewId } from '@/src/hooks/forms/useNewId';
import { useToday } from '@/src/hooks/time/useToday';
import { blankClimb } from '@/src/lib/logbook/climbForm';

import { OwnClimbEditor } from './OwnClimbEditor';

export function NewOwnClimbScreen({ ownRouteId }: { ownRouteId: string }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const id = useNewId();

  return (
    <OwnClimbEditor
      title={t('logbook.checkIn')}
      ownRouteId={ownRouteId}
      initial={blankClimb(today)}
      toWrite={(values) => ({
        kind: 'createOwnClimb',
        payload: { ...values, id, ownRouteId, imported: false },
      })}
    />
  );
}
