import type { Route } from '@cengia/core/routes';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RouteRow } from '@/src/components/route/RouteRow';
import { Banner } from '@/src/components/ui/Banner';
import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';
import { Note } from '@/src/components/ui/Note';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import { useLeaveGuard } from '@/src/hooks/forms/useLeaveGuard';
import { useCatalogueChange } from '@/src/hooks/moderation/useModeration';
import { useQuestions } from '@/src/hooks/moderation/useQuestions';
import { useRouteForm } from '@/src/hooks/moderation/useRouteForm';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import type { CallApi } from '@/src/lib/api/client';
import type { RouteFormResult } from '@/src/lib/routeForm/schema';
import { faultiest } from '@/src/lib/routeForm/topics';

import { RouteFields } from './RouteFields';

interface Props {
  id: string;
  /** With none, the form is for a new route. */
  route?: Route;
  /** What the form of a new route starts with. */
  draft?: Partial<Route>;
  request: (call: CallApi, result: RouteFormResult) => Promise<unknown>;
  /** Stands above the button: what else saving does. */
  caution?: string;
  /** Runs after the form has closed. */
  onSaved?: () => void;
  /** Stands below the fields. */
  children?: ReactNode;
}

/** A moderator's form. It saves straight to the server, and keeps what was typed if that fails. */
export function RouteEditor({
  id,
  route,
  draft,
  request,
  caution,
  onSaved,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { attempt, error } = useCatalogueChange();
  const ask = useQuestions('save');
  const form = useRouteForm(route, draft);
  const { isDirty, errors } = useFormState({ control: form.control });
  const leave = useLeaveGuard(isDirty);

  async function send(call: CallApi, result: RouteFormResult): Promise<unknown> {
    const proposal = { id, changes: result.changes, basedOn: result.basedOn };
    const basedOn = await ask(proposal, result.facts);

    return basedOn && request(call, { ...result, basedOn });
  }

  function onDone(): void {
    leave();
    onSaved?.();
  }

  const save = form.handleSubmit((result) =>
    attempt({ request: (call) => send(call, result), done: t('routeEditor.saved'), onDone }),
  );

  // The field may be a screen away from the button.
  const faulty = faultiest(errors);
  const fault = faulty && t('routeForm.fault.any', { section: t(`routeForm.topic.${faulty}`) });

  const footer = (
    <>
      {!online && (
        <Banner
          icon={CloudOff}
          title={t('common.needsSignal')}
          message={t('routeEditor.offline')}
        />
      )}
      {caution && <Note icon={TriangleAlert} text={caution} />}
      <FieldError message={fault ?? error} />
      <Button kind="main" label={t('common.save')} disabled={!online} onPress={save} />
    </>
  );

  return (
    <Screen kind="form" title={t(route ? 'routeEditor.edit' : 'routeEditor.add')} footer={footer}>
      {route ? (
        <RouteRow route={route} />
      ) : (
        <Text variant="small" tone="faint">
          {t('routeEditor.needed')}
        </Text>
      )}
      <RouteFields form={form} route={route} />
      {children}
    </Screen>
  );
}
