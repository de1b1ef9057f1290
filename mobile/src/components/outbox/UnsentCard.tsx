import { idParams } from '@cengia/core/fields';
import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoFrame } from '@/src/components/photos/PhotoFrame';
import { GradeTile } from '@/src/components/route/GradeTile';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useQueueActions } from '@/src/hooks/sync/useQueueActions';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { useAge } from '@/src/hooks/time/useAge';
import { describeRefusal, writeName } from '@/src/lib/i18n/lookUp';
import { MAX_ATTEMPTS } from '@/src/lib/sync/backoff';
import { targetOf } from '@/src/lib/sync/kinds';
import type { PendingWrite } from '@/src/lib/sync/pendingWrites';

interface Props {
  write: PendingWrite;
  /** It cannot go until a failed write is retried or discarded. */
  held: boolean;
}

function Progress({ write: { state, attempts, error }, held }: Props): ReactNode {
  const { t } = useTranslation();

  if (state === 'failed' && error) {
    return <Note icon={CloudAlert} tone="alarm" text={describeRefusal(t, error)} />;
  }

  if (held) return <Note icon={Hourglass} text={t('outbox.held')} />;
  if (attempts === 0) return <Note icon={CloudUpload} text={t('outbox.waiting')} />;

  return <Note icon={CloudUpload} text={t('outbox.retrying', { attempts, most: MAX_ATTEMPTS })} />;
}

/** Several photos of one route could not be told apart without it. */
function Thumbnail({ write }: Pick<Props, 'write'>): ReactNode {
  return (
    <View className="h-14 w-14">
      <PhotoFrame photo={idParams.parse(write.payload)} />
    </View>
  );
}

/** A refused check-in goes through once its date is put right. */
function EditButton({ write }: Pick<Props, 'write'>): ReactNode {
  const { t } = useTranslation();
  const target = targetOf(write);
  const id = useRecords('checkIn')?.find((checkIn) => target === `checkIn:${checkIn.id}`)?.id;
  if (!id) return null;

  return (
    <Button
      className="grow"
      label={t('logbook.edit')}
      onPress={() => router.push(`/check-in/${id}`)}
    />
  );
}

export function UnsentCard({ write, held }: Props): ReactNode {
  const { t } = useTranslation();
  const age = useAge();
  const { retry, discard } = useQueueActions();
  const { routeId = '', text } = write.subject;
  const route = useCatalogue().byId.get(routeId);
  const name = writeName(t, write.kind);

  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        {write.kind === 'uploadPhoto' ? (
          <Thumbnail write={write} />
        ) : (
          route && <GradeTile grade={route} />
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="name">{name}</Text>
          {route && (
            <Text variant="small" tone="faint">
              {route.name}
            </Text>
          )}
        </View>
        <Text variant="digits" tone="faint" className="self-start pt-0.5">
          {age(write.createdAt)}
        </Text>
      </View>

      {Boolean(text) && (
        <View className="rounded-lg bg-well px-3 py-2">
          <Text selectable variant="small">
            {text}
          </Text>
        </View>
      )}

      <Progress write={write} held={held} />

      {write.state === 'failed' && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            className="grow"
            label={t('common.discard')}
            onPress={() => void discard(write)}
          />
          <EditButton write={write} />
          <Button className="grow" label={t('common.retry')} onPress={() => retry([write])} />
        </View>
      )}
    </Card>
  );
}
