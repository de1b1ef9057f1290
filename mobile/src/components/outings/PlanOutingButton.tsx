import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/ui/Button';

export function PlanOutingButton({ groupId }: { groupId?: string }): ReactNode {
  const { t } = useTranslation();

  return (
    <Button
      kind="main"
      icon={CalendarPlus}
      label={t('outings.plan')}
      onPress={() => router.push({ pathname: '/outing/new', params: { group: groupId } })}
    />
  );
}
