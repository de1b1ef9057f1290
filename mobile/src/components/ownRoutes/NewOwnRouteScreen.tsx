import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNewId } from '@/src/hooks/forms/useNewId';
import { useWrite } from '@/src/hooks/sync/useWrite';

import { OwnRouteEditor } from './OwnRouteEditor';

/** It goes on to the route's first climb. */
export function NewOwnRouteScreen({ name }: { name?: string }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const id = useNewId();

  function logClimb(): void {
    router.dismissTo('/profile?tab=logbook');
    router.push(`/own-route/${id}/climb`);
  }

  return (
    <OwnRouteEditor
      initial={{ name }}
      saveLabel={t('ownRoutes.saveAndLog')}
      onSave={(values) =>
        write({ kind: 'createOwnRoute', payload: { ...values, id, importId: null } })
      }
      onSaved={logClimb}
    />
  );
}
