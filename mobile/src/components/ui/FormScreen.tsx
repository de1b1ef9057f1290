import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLeaveGuard } from '@/src/hooks/forms/useLeaveGuard';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { OfflineHint } from './OfflineHint';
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
  /** For work that the form's fields do not hold, such as photos. */
  hasOtherChanges?: boolean;
  saveDisabled?: boolean;
  /** Adds a delete button. `run` gives true once it is deleted, and the form then closes. */
  deletion?: { label: string; run: () => Promise<boolean> };
  /** As a function it is given the way to save, for a field's return key. */
  children: ReactNode | ((submit: () => void) => ReactNode);
}

/** A form whose write is queued: it asks before typed text is left, and saves with no signal. */
export function FormScreen<Input extends FieldValues, Output>({
  form,
  hasOtherChanges = false,
  deletion,
  children,
  ...props
}: Props<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const leave = useLeaveGuard(isDirty || hasOtherChanges);

  const save = form.handleSubmit(async (values) => {
    if (!(await props.onSave(values))) return;

    leave();
    props.onSaved?.();
  });

  async function remove(): Promise<void> {
    if (await deletion?.run()) leave();
  }

  return (
    <Screen
      kind="form"
      title={props.title}
      actions={
        deletion && (
          <IconButton icon={Trash2} tone="alarm" label={deletion.label} onPress={remove} />
        )
      }
      footer={
        <>
          <OfflineHint />
          <Button
            kind="main"
            label={props.saveLabel ?? t('common.save')}
            disabled={props.saveDisabled}
            onPress={save}
          />
        </>
      }
    >
      {typeof children === 'function' ? children(() => void save()) : children}
    </Screen>
  );
}
