import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/src/components/ui/Note';
import { useRecordsSoFar } from '@/src/hooks/sync/useRecords';

/** Tells the author of a check-in or a report that others no longer see its conditions. */
export function HiddenMark({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const isHidden = useRecordsSoFar('hiddenSighting')?.some((hidden) => hidden.id === id);

  return isHidden && <Note icon={EyeOff} tone="alarm" text={t('conditions.hiddenFromOthers')} />;
}
