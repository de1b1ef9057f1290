import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnsent } from '../../hooks/useUnsent';
import { kindOf } from '../../lib/sync/kinds';
import type { RecordKey } from '../../lib/sync/kinds/kind';
import { Note } from '../ui/Note';

/** Marks a record whose latest change the server does not have yet. */
export function UnsentMark({ record }: { record: RecordKey }): ReactNode {
  const { t } = useTranslation();
  const writes = useUnsent()?.filter((write) => kindOf(write).target(write.payload) === record);

  if (!writes?.length) return null;

  return writes.some((write) => write.state === 'failed') ? (
    <Note icon={CloudAlert} tone="alarm" text={t('outbox.failed')} />
  ) : (
    <Note icon={CloudUpload} text={t('outbox.waiting')} />
  );
}
