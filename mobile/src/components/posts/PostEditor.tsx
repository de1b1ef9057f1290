import type { Route } from '@cengia/core/routes';
import Globe from 'lucide-react-native/icons/globe';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useWrite } from '../../hooks/useWrite';
import type { Write } from '../../lib/sync/kinds';
import { askToConfirm } from '../../store/confirmation';
import { showToast } from '../../store/toasts';
import { OfflineHint } from '../outbox/OfflineHint';
import { RouteRow } from '../route/RouteRow';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Note } from '../ui/Note';
import { Screen } from '../ui/Screen';

interface Props<Values extends FieldValues> {
  area: 'reviews' | 'tips';
  route: Route;
  form: UseFormReturn<Values, unknown, Values>;
  toWrite: (values: Values) => Write;
  /** The write that would delete it. A new post has none. */
  removal?: Write;
  /** The form's fields. */
  children: ReactNode;
}

/** The screen on which a review or a tip is written, changed or deleted. */
export function PostEditor<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { area, form, removal } = props;
  const { t } = useTranslation();
  const write = useWrite();
  const { isDirty } = useFormState({ control: form.control });
  const leave = useLeaveGuard(isDirty);

  async function finish(change: Write, result: 'saved' | 'deleted'): Promise<void> {
    if (!(await write(change))) return;

    showToast(t(`${area}.${result}`));
    leave();
  }

  async function remove(change: Write): Promise<void> {
    const confirmed = await askToConfirm({
      title: t(`${area}.deleteTitle`),
      message: t(`${area}.deleteMessage`),
      confirmLabel: t('common.delete'),
      destructive: true,
    });

    if (confirmed) await finish(change, 'deleted');
  }

  const save = form.handleSubmit((values) =>
    isDirty ? finish(props.toWrite(values), 'saved') : leave(),
  );

  return (
    <Screen
      kind="form"
      title={t(removal ? `${area}.edit` : `${area}.add`)}
      actions={
        removal && (
          <IconButton
            icon={Trash2}
            tone="alarm"
            label={t(`${area}.delete`)}
            onPress={() => remove(removal)}
          />
        )
      }
      footer={
        <>
          <OfflineHint />
          <Button kind="main" label={t(removal ? 'common.save' : `${area}.post`)} onPress={save} />
        </>
      }
    >
      <RouteRow route={props.route} />
      {props.children}
      <Note icon={Globe} text={t(`${area}.public`)} />
    </Screen>
  );
}
