import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNotices } from '../../hooks/useNotices';
import { CountBubble } from '../ui/CountBubble';
import { IconButton } from '../ui/IconButton';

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
