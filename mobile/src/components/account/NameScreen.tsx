import { DISPLAY_NAME_MAX, meChangesSchema } from '@cengia/core/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MembersOnly } from '@/src/components/auth/MembersOnly';
import { FormScreen } from '@/src/components/ui/FormScreen';
import { Text } from '@/src/components/ui/Text';
import { TextField } from '@/src/components/ui/TextField';
import { useSchemaForm } from '@/src/hooks/forms/useSchemaForm';
import { useMe } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';

const nameSchema = meChangesSchema.pick({ displayName: true }).required();

function NameForm({ current }: { current: string }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const form = useSchemaForm(nameSchema, { displayName: current });

  async function save({ displayName }: { displayName: string }): Promise<boolean> {
    return displayName === current || (await write({ kind: 'editMe', payload: { displayName } }));
  }

  return (
    <FormScreen form={form} title={t('account.name.title')} onSave={save}>
      {(submit) => (
        <>
          <TextField
            control={form.control}
            name="displayName"
            label={t('account.name.label')}
            limit={DISPLAY_NAME_MAX}
            autoFocus
            autoCapitalize="words"
            autoComplete="name"
            returnKeyType="done"
            onSubmitEditing={submit}
          />
          <Text variant="small" tone="faint">
            {t('account.name.hint')}
          </Text>
        </>
      )}
    </FormScreen>
  );
}

export function NameScreen(): ReactNode {
  const me = useMe();

  return <MembersOnly needsNoRecords>{me && <NameForm current={me.displayName} />}</MembersOnly>;
}
