import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useNewId } from '@/src/hooks/forms/useNewId';
import { useWrite } from '@/src/hooks/sync/useWrite';

import { GroupEditor } from './GroupEditor';
import { GroupTerms } from './GroupTerms';

export function NewGroupScreen(): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const id = useNewId();

  return (
    <GroupEditor
      title={t('groups.new')}
      saveLabel={t('groups.create')}
      name=""
      onSave={({ name }) => write({ kind: 'createGroup', payload: { id, name } })}
      onSaved={() => router.push(`/group/${id}`)}
    >
      <GroupTerms />
    </GroupEditor>
  );
}
