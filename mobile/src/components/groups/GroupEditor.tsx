import { GROUP_NAME_MAX, groupFormSchema } from '@cengia/core/groups';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen, type Saving } from '@/src/components/ui/FormScreen';
import { TextField } from '@/src/components/ui/TextField';
import { useSchemaForm } from '@/src/hooks/forms/useSchemaForm';

interface Props extends Saving<{ name: string }> {
  name: string;
  /** Shown under the field. */
  children?: ReactNode;
}

export function GroupEditor({ name, children, ...saving }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useSchemaForm(groupFormSchema, { name });

  return (
    <FormScreen form={form} {...saving}>
      <TextField
        control={form.control}
        name="name"
        label={t('groups.name')}
        placeholder={t('groups.namePlaceholder')}
        limit={GROUP_NAME_MAX}
        autoFocus
      />
      {children}
    </FormScreen>
  );
}
