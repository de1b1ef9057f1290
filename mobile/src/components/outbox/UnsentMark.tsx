import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/src/components/ui/Note';
import { useUnsentState } from '@/src/hooks/sync/useUnsent';
import type { RecordKey } from '@/src/lib/sync/kinds/kind';

/** Marks a record whose latest change the server does not have yet. */
export function UnsentMark({ record }: { record: RecordKey }): ReactNode {
  const { t } = useTranslation();
  const state = useUnsentState(record);

  if (!state) return null;

  return state === 'failed' ? (
    <Note icon={CloudAlert} tone="alarm" text={t('outbox.failed')} />
  ) : (
    <Note icon={CloudUpload} text={t('outbox.waiting')} />
  );
}
