import type { News } from '@cengia/core/inbox';
import type { Route } from '@cengia/core/routes';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Medal } from '@/src/components/badges/Medal';
import { GradeTile } from '@/src/components/route/GradeTile';
import { Icon } from '@/src/components/ui/Icon';

import { NEWS_LOOKS } from './newsLooks';

const SIZE = 40;

/** What a notice is about, with the kind of news on its corner. A warning's corner is filled. */
export function NoticeMark({ news, route }: { news: News; route?: Route }): ReactNode {
  const { icon, tone } = NEWS_LOOKS[news.kind];
  const warns = tone === 'alarm';

  if (news.kind === 'badge_earned') return <Medal code={news.code} size={SIZE} />;

  if (!route) {
    return (
      <View className="h-10 w-10 items-center justify-center rounded-full bg-well">
        <Icon as={icon} tone={tone} />
      </View>
    );
  }

  return (
    <View aria-hidden>
      <GradeTile grade={route} size={SIZE} />
      <View
        className={`absolute -right-2.5 -top-2.5 h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-card ${warns ? 'bg-alarm' : 'bg-well'}`}
      >
        <Icon as={icon} tone={warns ? 'inverse' : tone} size={12} />
      </View>
    </View>
  );
}
