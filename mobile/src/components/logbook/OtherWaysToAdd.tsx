import { router } from 'expo-router';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportRow, TickRoutesRow } from '@/src/components/importing/HistoryRows';
import { Card } from '@/src/components/ui/Card';
import { Row } from '@/src/components/ui/Row';

/** `name` is what the member has looked for in the catalogue. */
export function OtherWaysToAdd({ name = '' }: { name?: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="gap-2.5 py-2.5">
      <Row
        icon={MapPinPlus}
        label={t('ownRoutes.add')}
        detail={t('ownRoutes.addDetail')}
        onPress={() => router.push({ pathname: '/own-route/new', params: { name } })}
      />
      {name === '' && (
        <>
          <ImportRow />
          <TickRoutesRow />
        </>
      )}
    </Card>
  );
}
