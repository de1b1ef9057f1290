import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrite } from '@/src/hooks/sync/useWrite';

import { GroupEditor } from './GroupEditor';
import type { JoinedGroup } from './WithGroup';

export function RenameGroupScreen({ group }: JoinedGroup): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();

  return (
    <GroupEditor
      title={t('groups.rename')}
      name={group.name}
      onSave={({ name }) => write({ kind: 'renameGroup', payload: { id: group.id, name } })}
    />
  );
}
