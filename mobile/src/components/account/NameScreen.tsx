import { DISPLAY_NAME_MAX, meChangesSchema } from '@cengia/core/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useMe } from '../../hooks/useRecords';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useWrite } from '../../hooks/useWrite';
import { MembersOnly } from '../auth/MembersOnly';
import { OfflineHint } from '../outbox/OfflineHint';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

const nameSchema = meChangesSchema.pick({ displayName: true }).required();

function NameForm({ current }: { current: string }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const { control, handleSubmit, formState } = useSchemaForm(nameSchema, { displayName: current });
  const leave = useLeaveGuard(formState.isDirty);

  const save = handleSubmit(async (payload) => {
    if (payload.displayName === current || (await write({ kind: 'editMe', payload }))) leave();
  });

  return (
    <Screen
      kind="form"
      title={t('account.name.title')}
      footer={
        <>
          <OfflineHint />
          <Button kind="main" label={t('common.save')} onPress={save} />
        </>
      }
    >
      <TextField
        control={control}
        name="displayName"
        label={t('account.name.label')}
        limit={DISPLAY_NAME_MAX}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={() => void save()}
      />
      <Text variant="small" tone="faint">
        {t('account.name.hint')}
      </Text>
    </Screen>
  );
}

export function NameScreen(): ReactNode {
  const me = useMe();

  return <MembersOnly>{me && <NameForm current={me.displayName} />}</MembersOnly>;
}
