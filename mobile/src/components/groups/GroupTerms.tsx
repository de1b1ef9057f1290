import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { Row } from '@/src/components/ui/Row';

const TERMS = [
  { icon: ListChecks, key: 'list' },
  { icon: Flag, key: 'feed' },
  { icon: Lock, key: 'privacy' },
] as const;

/** What being in a group means, for someone about to start or join one. */
export function GroupTerms(): ReactNode {
  const { t } = useTranslation();

  return (
    <Card>
      {TERMS.map(({ icon, key }) => (
        <Row
          key={key}
          icon={icon}
          label={t(`groups.terms.${key}`)}
          detail={t(`groups.terms.${key}Detail`)}
        />
      ))}
    </Card>
  );
}
