import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/src/components/ui/Banner';
import { IconButton } from '@/src/components/ui/IconButton';
import { Touch } from '@/src/components/ui/Touch';
import { useAnnouncement } from '@/src/hooks/ui/useAnnouncement';
import { useBannersInSight } from '@/src/store/unsentBanners';
import { BELOW_HEADER, shadows } from '@/src/theme/tokens';

import { useQueueNews } from './useQueueNews';

/** Tells of a failed write or a lapsed sign-in over any screen, until the member has seen it. */
export function UnsentAlert(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const news = useQueueNews();
  const toldByScreen = useBannersInSight() > 0;
  const [seen, setSeen] = useState(0);

  const troubles = news?.troubles ?? 0;
  if (troubles < seen || (toldByScreen && troubles > seen)) setSeen(troubles);

  const title = troubles > seen ? news?.banner.title : undefined;

  useAnnouncement(title);

  if (!news || !title) return null;

  return (
    <View className="absolute inset-x-4" style={{ top: insets.top + BELOW_HEADER }}>
      <Touch
        aria-label={title}
        className="rounded-xl"
        style={shadows.floating}
        onPress={() => {
          setSeen(troubles);
          news.follow();
        }}
      >
        <Banner {...news.banner}>
          <View className="w-5" />
        </Banner>
      </Touch>

      <View className="absolute inset-y-0 right-0 justify-center">
        <IconButton
          shape="bare"
          icon={X}
          label={t('outbox.later')}
          onPress={() => setSeen(troubles)}
        />
      </View>
    </View>
  );
}
