import type { Author } from '@cengia/core/members';
import type { Stats } from '@cengia/core/scores';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { Portrait } from '@/src/components/ui/Portrait';
import { Ridge } from '@/src/components/ui/Ridge';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

import { Totals } from './Totals';

interface Props {
  member: Author & { reputation: number };
  stats: Stats;
}

export function ProfileHero({ member, stats }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card className="gap-4 pb-12">
      <Contours seed={member.id} />
      <Ridge seed={member.id} />

      <View className="flex-row items-center gap-3">
        <Portrait member={member} size={56} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {member.displayName}
          </Text>
          <Text variant="small" tone="faint">
            {t('profile.reputation', { points: format.number(member.reputation) })}
          </Text>
        </View>
      </View>

      <Totals stats={stats} />
    </Card>
  );
}
