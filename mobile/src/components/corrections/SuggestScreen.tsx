import { CORRECTION_NOTE_MAX, OPEN_CORRECTIONS_MAX } from '@cengia/core/corrections';
import type { Route } from '@cengia/core/routes';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RouteRow } from '@/src/components/route/RouteRow';
import { RouteFields } from '@/src/components/routeEditor/RouteFields';
import { Banner } from '@/src/components/ui/Banner';
import { FormScreen } from '@/src/components/ui/FormScreen';
import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import { TextField } from '@/src/components/ui/TextField';
import { useNewId } from '@/src/hooks/forms/useNewId';
import { useOpenCorrections } from '@/src/hooks/moderation/useCorrections';
import { useRouteForm } from '@/src/hooks/moderation/useRouteForm';
import { useWrite } from '@/src/hooks/sync/useWrite';
import type { RouteFormResult } from '@/src/lib/routeForm/schema';
import { showToast } from '@/src/store/toasts';

export function SuggestScreen({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const form = useRouteForm(route);
  const id = useNewId();

  const others = useOpenCorrections().filter((correction) => correction.id !== id);
  const atLimit = others.length >= OPEN_CORRECTIONS_MAX;
  const limit = t('corrections.limit', { count: others.length });

  async function send({ changes, basedOn, note }: RouteFormResult): Promise<boolean> {
    if (atLimit || Object.keys(changes).length === 0) {
      showToast(atLimit ? limit : t('corrections.unchanged'), 'error');

      return false;
    }

    return write({
      kind: 'suggestCorrection',
      payload: { id, routeId: route.id, changes, basedOn, note },
    });
  }

  return (
    <FormScreen
      form={form}
      title={t('corrections.suggest')}
      saveLabel={t('corrections.send')}
      onSave={send}
      onSaved={() => showToast(t('corrections.sent'))}
    >
      {atLimit && (
        <Banner
          icon={Hourglass}
          tone="rust"
          title={limit}
          message={t('corrections.limitMessage')}
        />
      )}
      <RouteRow route={route} />
      <Text variant="small" tone="faint">
        {t('corrections.intro')}
      </Text>

      <RouteFields form={form} route={route} />

      <TextField
        control={form.control}
        name="note"
        label={t('corrections.note')}
        placeholder={t('corrections.notePrompt')}
        limit={CORRECTION_NOTE_MAX}
        multiline
      />
      <Note icon={Lock} text={t('corrections.noteAudience')} />
    </FormScreen>
  );
}
