import { type Massif, massifNames } from '@cengia/core/massifs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PinMapScreen } from '@/src/components/pinMap/PinMapScreen';

export function MassifMapScreen({ massif }: { massif: Massif }): ReactNode {
  const { t, i18n } = useTranslation();
  const [name] = massifNames(massif, i18n.language);

  return <PinMapScreen title={name} label={t('massif.map')} routes={massif.routes} />;
}
