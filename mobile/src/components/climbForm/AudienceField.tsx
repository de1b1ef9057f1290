import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { ToggleRow } from '@/src/components/ui/ToggleRow';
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

  return (
    <Card className="py-2.5">
      <ToggleRow
        icon={value ? Lock : Eye}
        label={t('checkInForm.keepPrivate')}
        detail={t(value ? 'checkInForm.keptPrivate' : shared)}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
