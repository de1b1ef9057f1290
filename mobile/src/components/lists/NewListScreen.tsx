import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteRow } from '@/src/components/route/RouteRow';
import { Section } from '@/src/components/ui/Section';
import { useNewId } from '@/src/hooks/forms/useNewId';
import { useListWrites } from '@/src/hooks/lists/useListWrites';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { showToast } from '@/src/store/toasts';

import { ListEditor } from './ListEditor';

/** Begun from a route's page, the list starts with that route and the member returns there. */
export function NewListScreen({ routeId }: { routeId?: string }): ReactNode {
  const { t } = useTranslation();
  const { createList } = useListWrites();
  const id = useNewId();
  const route = useCatalogue().byId.get(routeId ?? '');
  const items = route ? [{ routeId: route.id, note: null, position: 0 }] : [];

  return (
    <ListEditor
      title={t('lists.new')}
      saveLabel={t('lists.create')}
      initial={{ name: '', note: '' }}
      onSave={(values) => createList({ ...values, id }, items)}
      onSaved={() => (route ? showToast(t('lists.addedToNew')) : router.push(`/list/${id}`))}
    >
      {route && (
        <Section title={t('lists.firstRoute')}>
          <RouteRow route={route} />
        </Section>
      )}
    </ListEditor>
  );
}
