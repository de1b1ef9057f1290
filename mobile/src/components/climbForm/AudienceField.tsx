import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { Row } from '@/src/components/ui/Row';
import { Toggle } from '@/src/components/ui/Toggle';
import type { ClimbControl } from '@/src/lib/logbook/climbForm';

interface Props {
  control: ClimbControl;
  /** Whether others would see the climb itself, and not only the totals that it adds to. */
  isShown: boolean;
}

/** Keeps a check-in to its member, and says what others see of it. */
export function AudienceField({ control, isShown }: Props): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'keptPrivate' }).field;
  const shared = isShown ? 'checkInForm.onProfile' : 'checkInForm.inTotals';
  const label = t('checkInForm.keepPrivate');

  return (
    <Card className="py-2.5">
      <Row
        icon={value ? Lock : Eye}
        label={label}
        detail={t(value ? 'checkInForm.keptPrivate' : shared)}
        end={<Toggle label={label} value={value} onChange={onChange} />}
      />
    </Card>
  );
}
