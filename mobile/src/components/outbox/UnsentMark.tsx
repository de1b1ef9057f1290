import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/src/components/ui/Note';
import { useUnsentState } from '@/src/hooks/sync/useUnsent';
import type { RecordKey } from '@/src/lib/sync/kinds/kind';

interface Props {
  record: RecordKey;
  /** Another record that is shown as part of it. */
  part?: RecordKey;
}

/** Marks a record whose latest change the server does not have yet. */
export function UnsentMark({ record, part = record }: Props): ReactNode {
  const { t } = useTranslation();
  const states = [useUnsentState(record), useUnsentState(part)];

  if (!states.some(Boolean)) return null;

  return states.includes('failed') ? (
    <Note icon={CloudAlert} tone="alarm" text={t('outbox.failed')} />
  ) : (
    <Note icon={CloudUpload} text={t('outbox.waiting')} />
  );
}
