import { Redirect } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { JoinButton } from '@/src/components/invites/JoinButton';
import { Card } from '@/src/components/ui/Card';
import { Row } from '@/src/components/ui/Row';
import { Scene } from '@/src/components/ui/Scene';
import { Screen } from '@/src/components/ui/Screen';
import { Text } from '@/src/components/ui/Text';
import { useRecords } from '@/src/hooks/sync/useRecords';

/** It tells nothing of the outing: whoever sees that is first seen by its people. */
export function OutingInviteScreen({ inviteCode }: { inviteCode: string }): ReactNode {
  const { t } = useTranslation();
  const joined = useRecords('outing')?.find((outing) => outing.inviteCode === inviteCode);
  if (joined) return <Redirect href={`/outing/${joined.id}`} />;

  return (
    <Screen
      title={t('invite.join.title')}
      footer={
        <JoinButton
          joining={{ kind: 'joinOuting', payload: { inviteCode } }}
          signInReason={t('outingInvite.join.signInReason')}
        />
      }
    >
      <Card className="gap-0 p-0">
        <View className="h-36">
          <Scene seed={inviteCode} />
        </View>
        <Text role="heading" variant="heading" className="p-4">
          {t('outingInvite.join.title')}
        </Text>
      </Card>

      <Card>
        <Row
          icon={Lock}
          label={t('outingInvite.join.private')}
          detail={t('outingInvite.join.privateDetail')}
        />
        <Row
          icon={CalendarCheck}
          label={t('outingInvite.join.free')}
          detail={t('outingInvite.join.freeDetail')}
        />
      </Card>
    </Screen>
  );
}
