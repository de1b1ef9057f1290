import type { Route } from '@cengia/core/routes';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RouteRow } from '@/src/components/route/RouteRow';
import { FormScreen } from '@/src/components/ui/FormScreen';
import { Note } from '@/src/components/ui/Note';
import { useAskToDelete } from '@/src/hooks/forms/useAskToDelete';
import { useWrite } from '@/src/hooks/sync/useWrite';
import type { Write } from '@/src/lib/sync/kinds';
import { showToast } from '@/src/store/toasts';

interface Props<Values extends FieldValues> {
  area: 'reviews' | 'tips';
  route: Route;
  form: UseFormReturn<Values, unknown, Values>;
  toWrite: (values: Values) => Write;
  /** The write that would delete it. A new post has none. */
  removal?: Write;
  /** An edit does not bring a hidden post back. */
  hidden: boolean;
  /** The form's fields. */
  children: ReactNode;
}

/** The screen on which a review or a tip is written, changed or deleted. */
export function PostEditor<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { area, form, removal } = props;
  const { t } = useTranslation();
  const write = useWrite();
  const { isDirty } = useFormState({ control: form.control });
  const askToDelete = useAskToDelete(area);

  async function writeAndSay(change: Write, result: 'saved' | 'deleted'): Promise<boolean> {
    const written = await write(change);
    if (written) showToast(t(`${area}.${result}`));

    return written;
  }

  async function save(values: Values): Promise<boolean> {
    return !isDirty || (await writeAndSay(props.toWrite(values), 'saved'));
  }

  const deletion = removal && {
    label: t(`${area}.delete`),
    run: async () => (await askToDelete()) && writeAndSay(removal, 'deleted'),
  };

  return (
    <FormScreen
      form={form}
      title={t(removal ? `${area}.edit` : `${area}.add`)}
      saveLabel={t(removal ? 'common.save' : `${area}.post`)}
      deletion={deletion}
      onSave={save}
    >
      <RouteRow route={props.route} />
      {props.children}
      {props.hidden ? (
        <Note icon={EyeOff} tone="alarm" text={t('reports.staysHidden')} />
      ) : (
        <Note icon={Eye} text={t(`${area}.public`)} />
      )}
    </FormScreen>
  );
}
