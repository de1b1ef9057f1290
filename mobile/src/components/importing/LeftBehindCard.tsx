import type { BelongingsReview } from '@cengia/core/importing';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { Row } from '@/src/components/ui/Row';
import { Text } from '@/src/components/ui/Text';

/** All of an export, beside its climbs, that is not brought back, and why. */
export function LeftBehindCard({ stopped, staysBehind }: BelongingsReview): ReactNode {
  const { t } = useTranslation();
  if (stopped.length + staysBehind.length === 0) return null;

  return (
    <Card className="gap-2.5">
      <Text role="heading" variant="label">
        {t('belongings.leftOut')}
      </Text>

      {stopped.map(({ kind, obstacle, count }) => (
        <Row
          key={kind + obstacle}
          label={t(`belongings.count.${kind}`, { count })}
          detail={t(`belongings.obstacle.${obstacle}`)}
        />
      ))}

      {staysBehind.map((name) => (
        <Row
          key={name}
          label={t(`belongings.stays.${name}`)}
          detail={t(`belongings.why.${name}`)}
        />
      ))}
    </Card>
  );
}
