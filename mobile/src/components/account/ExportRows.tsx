import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/src/components/ui/Icon';
import { Row } from '@/src/components/ui/Row';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useExport } from '@/src/hooks/account/useExport';
import { useFilled } from '@/src/hooks/sync/useRecords';
import type { Account } from '@/src/lib/auth/account';

import { FillStatus } from './FillStatus';

function Files({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const { offerLogbook, offerArchive, progress } = useExport(account);
  const end = <Icon as={Share} tone="faint" size={18} />;

  return (
    <>
      <Row
        icon={FileSpreadsheet}
        label={t('account.export.logbook')}
        detail={t('account.export.logbookDetail')}
        end={end}
        onPress={offerLogbook}
      />
      <Row
        icon={FileArchive}
        label={t('account.export.everything')}
        detail={
          progress ? t('account.export.progress', progress) : t('account.export.everythingDetail')
        }
        end={end}
        onPress={offerArchive}
      />
    </>
  );
}

export function ExportRows(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isFilled = useFilled();

  return (
    <RowGroup title={t('account.export.title')}>
      {account && isFilled ? <Files account={account} /> : <FillStatus />}
    </RowGroup>
  );
}
