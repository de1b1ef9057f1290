import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNotices } from '../../hooks/useNotices';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

const MOST_SHOWN = 9;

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
      {unread > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -right-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full bg-pine px-1"
        >
          <Text variant="digits" tone="inverse" className="font-figure" allowFontScaling={false}>
            {unread > MOST_SHOWN ? `${MOST_SHOWN}+` : unread}
          </Text>
        </View>
      )}
    </View>
  );
}
