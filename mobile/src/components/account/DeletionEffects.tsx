import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import Images from 'lucide-react-native/icons/images';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/src/components/ui/Card';
import { Row } from '@/src/components/ui/Row';
import { Text } from '@/src/components/ui/Text';

const EFFECTS = [
  { name: 'own', icon: BookOpen },
  { name: 'posted', icon: Images },
  { name: 'groups', icon: Users },
  { name: 'outings', icon: CalendarX },
  { name: 'traces', icon: Eraser },
] as const;

export function DeletionEffects(): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="gap-2.5">
      <Text role="heading" variant="name" tone="alarm">
        {t('account.deletion.final')}
      </Text>

      {EFFECTS.map(({ name, icon }) => (
        <Row
          key={name}
          icon={icon}
          label={t(`account.deletion.what.${name}`)}
          detail={t(`account.deletion.fate.${name}`)}
        />
      ))}
    </Card>
  );
}
