import { IMPORT_ROWS_MAX, type Reading } from '@cengia/core/importing';
import { RECORDINGS_MAX } from '@cengia/core/recordings';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { filesText } from '@/src/lib/i18n/importText';

/** One banner for each cause, however many files it stopped. */
export function FileFaults({ faults }: Pick<Reading, 'faults'>): ReactNode {
  const { t } = useTranslation();

  return [...new Set(faults.map(({ code }) => code))].map((code) => (
    <Banner
      key={code}
      icon={FileX}
      tone="alarm"
      title={filesText(
        t,
        faults.filter((fault) => fault.code === code).map(({ file }) => file),
      )}
      message={t(`importing.fault.${code}`, { rows: IMPORT_ROWS_MAX, recordings: RECORDINGS_MAX })}
    />
  ));
}
