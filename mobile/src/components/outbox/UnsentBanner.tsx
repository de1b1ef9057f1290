import { useFocusEffect } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Banner } from '@/src/components/ui/Banner';
import { Icon } from '@/src/components/ui/Icon';
import { Touch } from '@/src/components/ui/Touch';
import { countBannerInSight } from '@/src/store/unsentBanners';

import { useQueueNews } from './useQueueNews';

/** Stands on a tab for as long as anything is unsent. */
export function UnsentBanner(): ReactNode {
  const news = useQueueNews();

  useFocusEffect(countBannerInSight);

  if (!news) return null;

  return (
    <Touch aria-label={news.banner.title} onPress={news.follow}>
      <Banner {...news.banner}>
        <Icon as={ChevronRight} tone="faint" size={18} />
      </Banner>
    </Touch>
  );
}
