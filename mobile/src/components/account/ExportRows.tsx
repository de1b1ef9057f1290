import FileBraces from 'lucide-react-native/icons/file-braces';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/src/components/ui/Icon';
import { Row } from '@/src/components/ui/Row';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { useExport } from '@/src/hooks/ui/useSharing';
import { everythingAsJson } from '@/src/lib/export/everything';
import { logbookAsCsv } from '@/src/lib/export/logbook';

const FILES = [
  { name: 'logbook', icon: FileSpreadsheet, exporter: logbookAsCsv },
  { name: 'everything', icon: FileBraces, exporter: everythingAsJson },
] as const;

export function ExportRows(): ReactNode {
  const { t } = useTranslation();
  const offer = useExport();

  return (
    <RowGroup title={t('account.export.title')}>
      {FILES.map(({ name, icon, exporter }) => (
        <Row
          key={name}
          icon={icon}
          label={t(`account.export.${name}`)}
          detail={t(`account.export.${name}Detail`)}
          end={<Icon as={Share} tone="faint" size={18} />}
          onPress={() => offer(exporter)}
        />
      ))}
    </RowGroup>
  );
}
