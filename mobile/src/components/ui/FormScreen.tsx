import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { OfflineHint } from '../outbox/OfflineHint';
import { Button } from './Button';
import { Screen } from './Screen';

export interface Saving<Values> {
  title: string;
  saveLabel?: string;
  /** Gives true once it is saved, and the form then closes. */
  onSave: (values: Values) => Promise<boolean>;
  /** Runs after the form has closed, to go on to what it made. */
  onSaved?: () => void;
}

interface Props<Input extends FieldValues, Output> extends Saving<Output> {
  form: UseFormReturn<Input, unknown, Output>;
  children: ReactNode;
}

/** A form whose write is queued: it asks before typed text is left, and saves with no signal. */
export function FormScreen<Input extends FieldValues, Output>({
  form,
  ...props
}: Props<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const leave = useLeaveGuard(useFormState({ control: form.control }).isDirty);

  const save = form.handleSubmit(async (values) => {
    if (!(await props.onSave(values))) return;

    leave();
    props.onSaved?.();
  });

  return (
    <Screen
      kind="form"
      title={props.title}
      footer={
        <>
          <OfflineHint />
          <Button kind="main" label={props.saveLabel ?? t('common.save')} onPress={save} />
        </>
      }
    >
      {props.children}
    </Screen>
  );
}
