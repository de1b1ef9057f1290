import { type Route, routeApi } from '@cengia/core/routes';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/src/components/ui/FieldError';
import { Row } from '@/src/components/ui/Row';
import { useCatalogueChange } from '@/src/hooks/moderation/useModeration';
import { askToConfirm } from '@/src/store/confirmation';

/** Takes a route off the map and out of search, or brings it back. */
export function Retirement({ route: { id, retired } }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const { attempt, error } = useCatalogueChange();
  const step = retired ? 'bringBack' : 'retire';

  async function takeStep(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t(`routeEditor.${step}.title`),
      message: t(`routeEditor.${step}.message`),
      confirmLabel: t(`routeEditor.${step}.confirm`),
      destructive: !retired,
    });
    if (!confirmed) return;

    await attempt({
      request: (call) => call(routeApi.edit, { params: { id }, body: { retired: !retired } }),
      done: t(`routeEditor.${step}.done`),
    });
  }

  return (
    <>
      <Row
        icon={retired ? ArchiveRestore : Archive}
        label={t(`routeEditor.${step}.label`)}
        tone={retired ? undefined : 'alarm'}
        end={null}
        onPress={takeStep}
      />
      <FieldError message={error} />
    </>
  );
}
