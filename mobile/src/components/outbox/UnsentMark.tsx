import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsentState } from '../../hooks/useUnsent';
import type { RecordKey } from '../../lib/sync/kinds/kind';
import { Note } from '../ui/Note';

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
