import { ownPaceOf } from '@cengia/core/plan';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { Row } from '@/src/components/ui/Row';
import { useLogbook } from '@/src/hooks/logbook/useLogbook';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';

import type { Planning } from './StageRow';

/** Only offered, since the day may be with slower people than the member's last ones were. */
export function OwnPaceOffer({ timetable: { plan }, onChange }: Planning): ReactNode {
  const { t } = useTranslation();
  const checkIns = useLogbook();
  const { byId } = useCatalogue();

  const own = checkIns && ownPaceOf(checkIns, byId);
  if (!own || own.pace === plan.pace) return null;

  return (
    <Card className="py-2.5">
      <Row
        icon={Gauge}
        tone="pine"
        label={t('timetable.pace.own')}
        detail={t('timetable.pace.ownShare', { pace: own.pace, count: own.climbs })}
        onPress={() => onChange({ ...plan, pace: own.pace })}
      />
    </Card>
  );
}
