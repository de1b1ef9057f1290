import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';
import { Screen } from '@/src/components/ui/Screen';
import { Signpost } from '@/src/components/ui/Signpost';

const KINDS = {
  link: { icon: MapPinOff, message: 'common.notFoundMessage', label: 'common.openMap', next: '/' },
  // The server does not say which it is: a removal, a deleted group or a replaced invite.
  group: { icon: Users, message: 'groups.gone', label: 'groups.showMine', next: '/groups' },
  outing: { icon: CalendarX, message: 'outings.gone', label: 'outings.showMine', next: '/lists' },
} as const;

export function NotFoundScreen({ kind = 'link' }: { kind?: keyof typeof KINDS }): ReactNode {
  const { t } = useTranslation();
  const { icon, message, label, next } = KINDS[kind];

  return (
    <Screen>
      <Signpost icon={icon} title={t('common.refusal.not_found')} message={t(message)}>
        <Button label={t(label)} onPress={() => router.dismissTo(next)} />
      </Signpost>
    </Screen>
  );
}
