import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CountBubble } from '@/src/components/ui/CountBubble';
import { IconButton } from '@/src/components/ui/IconButton';
import { useNotices } from '@/src/hooks/community/useNotices';

export function InboxButton(): ReactNode {
  const { t } = useTranslation();
  const unread = useNotices()?.filter(({ read }) => !read).length ?? 0;

  return (
    <View>
      <IconButton
        icon={Bell}
        label={unread > 0 ? t('inbox.withUnread', { unread }) : t('inbox.title')}
        onPress={() => router.push('/inbox')}
      />
      <CountBubble count={unread} />
    </View>
  );
}
