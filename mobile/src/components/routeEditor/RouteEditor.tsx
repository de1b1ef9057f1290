import type { Route } from '@cengia/core/routes';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useCatalogueChange } from '../../hooks/useModeration';
import { useOnline } from '../../hooks/useOnline';
import { useRouteForm } from '../../hooks/useRouteForm';
import type { CallApi } from '../../lib/api/client';
import type { RouteFormResult } from '../../lib/routeForm/schema';
import { type Topic, TOPICS, touches } from '../../lib/routeForm/values';
import { RouteRow } from '../route/RouteRow';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { RouteFields } from './RouteFields';

interface Props {
  /** With none, the form is for a new route. */
  route?: Route;
  request: (call: CallApi, result: RouteFormResult) => Promise<unknown>;
  /** Runs after the form has closed. */
  onSaved?: () => void;
  /** Stands below the fields. */
  children?: ReactNode;
}

/** A moderator's form. It saves straight to the server, and keeps what was typed if that fails. */
export function RouteEditor({ route, request, onSaved, children }: Props): ReactNode {
  const { t } = useTranslation();
  const online = useOnline();
  const { send, error } = useCatalogueChange();
  const form = useRouteForm(route);
  const { isDirty, errors } = useFormState({ control: form.control });
  const leave = useLeaveGuard(isDirty);

  const save = form.handleSubmit(async (result) => {
    if (!(await send((call) => request(call, result), { done: t('routeEditor.saved') }))) return;

    leave();
    onSaved?.();
  });

  // The field may be a screen away from the button.
  const faulty = (Object.keys(TOPICS) as Topic[]).find((topic) => touches(topic, errors));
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
      <RouteFields form={form} unfolded={route ? [] : ['place', 'figures']} />
      {children}
    </Screen>
  );
}
