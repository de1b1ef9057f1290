import type { Me } from '@cengia/core/members';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignInButton } from '@/src/components/auth/SignInButton';
import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { Card } from '@/src/components/ui/Card';
import { Contours } from '@/src/components/ui/Contours';
import { IconButton } from '@/src/components/ui/IconButton';
import { Portrait } from '@/src/components/ui/Portrait';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

export function AccountCard({ me }: { me: Me }): ReactNode {
  const { t } = useTranslation();
  const month = useFormat().dayOf(me.createdAt, 'month');

  return (
    <Card className="flex-row items-center py-5">
      <Contours seed={me.id} />
      <Portrait member={me} size={52} />

      <View className="flex-1">
        <Text variant="name" className="text-[19px] leading-[25px]">
          {me.displayName}
        </Text>
        <Text variant="small" tone="faint">
          {t('account.since', { month })}
        </Text>
        <UnsentMark record="me:self" />
      </View>

      <IconButton
        icon={Pencil}
        label={t('account.name.title')}
        onPress={() => router.push('/settings/name')}
      />
    </Card>
  );
}

export function GuestCard(): ReactNode {
  const { t } = useTranslation();

  return (
    <Card className="pb-0.5">
      <Contours seed="guest" />

      <View className="gap-1">
        <Text role="heading" variant="name">
          {t('account.guest')}
        </Text>
        <Text variant="small" tone="faint">
          {t('auth.why')}
        </Text>
      </View>

      <SignInButton />
    </Card>
  );
}
