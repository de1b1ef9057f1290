import type { CheckInForm } from '@cengia/core/checkins';
import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNewId } from '@/src/hooks/forms/useNewId';
import { useToday } from '@/src/hooks/time/useToday';
import { blankClimb } from '@/src/lib/logbook/climbForm';

import { CheckInEditor, type CheckInEditorProps } from './CheckInEditor';

interface Props extends Partial<Pick<CheckInEditorProps, 'id' | 'title' | 'header' | 'onSaved'>> {
  route: Route;
  initial?: Partial<CheckInForm>;
}

export function NewCheckInScreen({ route, initial, ...editor }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const newId = useNewId();
  const id = editor.id ?? newId;

  return (
    <CheckInEditor
      {...editor}
      id={id}
      title={editor.title ?? t('logbook.checkIn')}
      route={route}
      initial={{ ...blankClimb(today), ...initial }}
      toWrite={(values) => ({
        kind: 'createCheckIn',
        payload: { ...values, id, routeId: route.id, imported: false },
      })}
    />
  );
}
