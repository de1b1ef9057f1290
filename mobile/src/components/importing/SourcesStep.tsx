import { IMPORT_ROWS_MAX } from '@cengia/core/importing';
import { RECORDINGS_MAX } from '@cengia/core/recordings';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { Row } from '@/src/components/ui/Row';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import type { Holdings } from '@/src/lib/importing/writes';

import { TickRoutesRow } from './HistoryRows';
import { PastImports } from './PastImports';

interface Props {
  holdings: Holdings | undefined;
  onPick: () => unknown;
  onPaste: () => void;
  /** Why the last files gave nothing. */
  children: ReactNode;
}

export function SourcesStep({ holdings, onPick, onPaste, children }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('importing.title')}>
      {children}

      <Card className="p-4">
        <Contours seed="history" />
        <Text role="heading" variant="heading">
          {t('importing.headline')}
        </Text>
        <Text variant="small">{t('importing.message')}</Text>
        <Button kind="main" icon={FileUp} label={t('importing.choose')} onPress={onPick} />
        <Text variant="caption" tone="faint" className="text-center">
          {`${t('importing.chooseDetail')}. ${t('importing.limits', { rows: IMPORT_ROWS_MAX, recordings: RECORDINGS_MAX })}`}
        </Text>
      </Card>

      <Card className="gap-2.5 py-2.5">
        <Row
          icon={ClipboardPaste}
          label={t('importing.paste')}
          detail={t('importing.pasteDetail')}
          onPress={onPaste}
        />
        <TickRoutesRow />
      </Card>

      {holdings && <PastImports holdings={holdings} />}
    </Screen>
  );
}
