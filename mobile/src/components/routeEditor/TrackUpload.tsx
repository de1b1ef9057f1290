import { type PickedFile, textOf } from '@cengia/core/importing';
import type { Route } from '@cengia/core/routes';
import {
  GPX_MAX_BYTES,
  GPX_MAX_MEGABYTES,
  type LeftOut,
  leftOutSchema,
  trackApi,
} from '@cengia/core/tracks';
import FileUp from 'lucide-react-native/icons/file-up';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';
import { IconButton } from '@/src/components/ui/IconButton';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { useCatalogueChange } from '@/src/hooks/moderation/useModeration';
import { useOnline } from '@/src/hooks/runtime/useOnline';
import { useServices } from '@/src/hooks/runtime/useServices';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { ExplainedError } from '@/src/lib/i18n/lookUp';
import { TrackTooFar, uploadTrack } from '@/src/lib/tracks/upload';
import { askToConfirm } from '@/src/store/confirmation';
import { showToast } from '@/src/store/toasts';

export function TrackUpload({ route }: { route: Route }): ReactNode {
  const { t } = useTranslation();
  const { files } = useServices();
  const format = useFormat();
  const online = useOnline();
  const { attempt, error } = useCatalogueChange();
  const [leftOut, setLeftOut] = useState<Partial<LeftOut>>({});

  const omissions = leftOutSchema
    .keyof()
    .options.filter((kind) => leftOut[kind])
    .map((kind) => t(`tracks.leftOut.${kind}`, { count: leftOut[kind] }));

  function explain(failure: unknown): never {
    if (!(failure instanceof TrackTooFar)) throw failure;

    const distance = format.distance(failure.distanceM);

    throw new ExplainedError(t('routeEditor.track.tooFar', { distance }));
  }

  async function upload([file]: PickedFile[]): Promise<void> {
    if (!file) return;

    if (file.size > GPX_MAX_BYTES) {
      return showToast(t('routeEditor.track.tooLarge', { megabytes: GPX_MAX_MEGABYTES }), 'error');
    }

    const text = textOf(await file.slice(0, file.size));

    await attempt({
      request: (call) => uploadTrack(call, route, text).then(setLeftOut, explain),
      done: t('routeEditor.track.attached'),
    });
  }

  function attach(): Promise<unknown> {
    return files
      .withPicked({ multiple: false }, upload)
      .catch(() => showToast(t('routeEditor.track.unreadable'), 'error'));
  }

  async function remove(): Promise<void> {
    const confirmed = await askToConfirm({
      title: t('routeEditor.track.removeTitle'),
      message: t('routeEditor.track.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (!confirmed) return;

    await attempt({
      request: (call) => call(trackApi.remove, { params: { id: route.id } }),
      done: t('routeEditor.track.removed'),
    });
  }

  return (
    <Section title={t('tracks.title')}>
      <FieldError message={error} />
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          icon={FileUp}
          label={t(route.gpxUrl ? 'routeEditor.track.replace' : 'routeEditor.track.attach')}
          disabled={!online}
          onPress={attach}
        />
        {route.gpxUrl !== null && (
          <IconButton
            shape="square"
            tone="alarm"
            icon={Trash2}
            label={t('routeEditor.track.remove')}
            disabled={!online}
            onPress={remove}
          />
        )}
      </View>
      {route.gpxUrl !== null && omissions.length > 0 && (
        <Text role="status" variant="small">
          {omissions.join(' ')}
        </Text>
      )}
      <Text variant="caption" tone="faint">
        {t('routeEditor.track.hint')}
      </Text>
    </Section>
  );
}
