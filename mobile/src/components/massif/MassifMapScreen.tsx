import type { Massif } from '@cengia/core/massifs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PinMapScreen } from '@/src/components/pinMap/PinMapScreen';

export function MassifMapScreen({ massif }: { massif: Massif }): ReactNode {
  const { t } = useTranslation();

  return <PinMapScreen title={massif.name} label={t('massif.map')} routes={massif.routes} />;
}
