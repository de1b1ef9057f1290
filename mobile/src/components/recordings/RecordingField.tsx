import type { RecordedDay } from '@cengia/core/recordings';
import type { Route } from '@cengia/core/routes';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { FieldError } from '@/src/components/ui/FieldError';
import { Icon } from '@/src/components/ui/Icon';
import { Row } from '@/src/components/ui/Row';
import { useRecordedDay } from '@/src/hooks/recordings/useRecordedDay';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { OfferRow } from './OfferRow';

interface Props {
  route: Route;
  onRead: (day: RecordedDay) => void;
}

/** The check-in form's way to take its day and times from a watch. */
export function RecordingField({ route, onRead }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { day, isReading, error, pick } = useRecordedDay(route);

  async function choose(): Promise<void> {
    const picked = await pick();
    if (picked) onRead(picked);
  }

  const detail = day ? format.day(day.date) : t('recordings.formats');

  return (
    <Card className="gap-2.5 py-2.5">
      <Row
        icon={Watch}
        label={t(day ? 'recordings.taken' : 'recordings.add')}
        detail={isReading ? t('recordings.reading') : detail}
        end={day ? <Icon as={CircleCheck} tone="pine" /> : undefined}
        onPress={choose}
      />
      <FieldError message={error} />
      {day?.draft && <OfferRow route={route} draft={day.draft} />}
    </Card>
  );
}
