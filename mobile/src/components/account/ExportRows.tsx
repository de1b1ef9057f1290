import type { LucideIcon } from 'lucide-react-native';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Row } from '@/src/components/ui/Row';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useExport } from '@/src/hooks/account/useExport';
import { useFilled } from '@/src/hooks/sync/useRecords';
import { useBusyPress } from '@/src/hooks/ui/useBusyPress';
import type { Account } from '@/src/lib/auth/account';
import { usePalette } from '@/src/theme/usePalette';
import { doubleTapOver } from '@/src/utils/doubleTapOver';

import { FillStatus } from './FillStatus';

interface FileProps {
  icon: LucideIcon;
  label: string;
  detail: string;
  offer: () => Promise<void>;
}

function FileRow({ offer, ...look }: FileProps): ReactNode {
  const palette = usePalette();
  // A small file is made between the two taps of a double tap.
  const { press, busy } = useBusyPress(() => Promise.all([offer(), doubleTapOver()]));
  const end = busy ? (
    <ActivityIndicator aria-hidden color={palette.faint} />
  ) : (
    <Icon as={Share} tone="faint" size={18} />
  );

  return <Row {...look} end={end} onPress={press} />;
}

function Files({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const { offerLogbook, offerArchive, progress } = useExport(account);

  return (
    <>
      <FileRow
        icon={FileSpreadsheet}
        label={t('account.export.logbook')}
        detail={t('account.export.logbookDetail')}
        offer={offerLogbook}
      />
      <FileRow
        icon={FileArchive}
        label={t('account.export.everything')}
        detail={
          progress ? t('account.export.progress', progress) : t('account.export.everythingDetail')
        }
        offer={offerArchive}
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
