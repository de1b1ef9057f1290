import type { News, Notice } from '@cengia/core/inbox';
import type { ReportTarget } from '@cengia/core/reports';
import type { Format } from '@cengia/core/wording';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openPhoto } from '@/src/components/photos/album';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useMarkRead } from '@/src/hooks/community/useNotices';
import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useFormat } from '@/src/hooks/ui/useFormat';
import { openContribution } from '@/src/utils/openContribution';

import { NoticeBadge } from './NoticeBadge';
import { NoticeMark } from './NoticeMark';
import { outingSentence } from './outingSentence';

function sentenceFor(
  t: TFunction,
  format: Format,
  { news, actorName }: Notice,
  route: string,
): string {
  const actor = actorName ?? t('inbox.someone');

  if ('outingId' in news) {
    return outingSentence(t, news, { actor, route, day: format.day(news.date, 'spelledOut') });
  }

  switch (news.kind) {
    case 'route_closed':
      return t('inbox.news.route_closed', { route });
    case 'badge_earned':
      return t('inbox.news.badge_earned', { badge: t(`badges.name.${news.code}`) });
    case 'photo_liked':
      return t('inbox.news.photo_liked', { actor, route });
    case 'group_joined':
      return t('inbox.news.group_joined', { actor, group: news.groupName });
    case 'group_changed':
      return t(`inbox.news.group.${news.change}`, { actor, group: news.groupName });
    case 'correction_decided':
      return t(news.accepted ? 'inbox.news.accepted' : 'inbox.news.declined', { route });
    case 'line_decided':
      return t(`lineOffers.news.${news.accepted ? 'accepted' : 'declined'}`, { route });
    case 'proposal_decided':
      return t(`ownRoutes.news.${news.routeId ? 'accepted' : 'declined'}`, { name: news.name });
    case 'content_hidden':
      return t(`inbox.news.hidden.${news.targetType}`, { route });
  }
}

function openHidden(type: ReportTarget, routeId = ''): void {
  if (type === 'profile') router.push('/settings');
  else if (type === 'list') router.dismissTo('/lists');
  else openContribution(type === 'conditions' ? 'checkIn' : type, routeId);
}

function openSubject(news: Exclude<News, { kind: 'badge_earned' }>): void {
  if (news.kind === 'group_changed' && news.change !== 'inherited') router.dismissTo('/groups');
  else if ('outingId' in news) router.push(`/outing/${news.outingId}`);
  else if ('groupId' in news) router.push(`/group/${news.groupId}?tab=members`);
  else if (news.kind === 'photo_liked') openPhoto(news.photoId, {});
  else if (news.kind === 'content_hidden') openHidden(news.targetType, news.routeId);
  else if ('ownRouteId' in news && !news.routeId) router.push(`/own-route/${news.ownRouteId}`);
  else router.push(`/route/${news.routeId}`);
}

export function NoticeRow({ notice }: { notice: Notice }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const markRead = useMarkRead();
  const { byId } = useCatalogue();
  const [showsBadge, setShowsBadge] = useState(false);

  const { news, read } = notice;
  const route = 'routeId' in news && news.routeId ? byId.get(news.routeId) : undefined;
  const sentence = sentenceFor(t, format, notice, route?.name ?? t('inbox.aRoute'));
  const subject = route?.name ?? ('groupName' in news ? news.groupName : '');
  const at = subject ? sentence.indexOf(subject) : -1;
  const tone = read ? 'faint' : 'ink';

  function open(): void {
    void markRead([notice]);

    if (news.kind === 'badge_earned') setShowsBadge(true);
    else openSubject(news);
  }

  return (
    <>
      <Touch
        className="min-h-[60px] flex-row items-center gap-3.5 py-2.5 pl-0.5 pr-1"
        onPress={open}
      >
        <NoticeMark news={news} route={route} />

        <Text variant="small" tone={tone} className="flex-1">
          {at < 0 ? (
            sentence
          ) : (
            <>
              {sentence.slice(0, at)}
              <Text variant="smallStrong" tone={tone}>
                {subject}
              </Text>
              {sentence.slice(at + subject.length)}
            </>
          )}
        </Text>

        {!read && (
          <View
            role="img"
            aria-label={t('inbox.unread')}
            className="h-2.5 w-2.5 rounded-full bg-pine"
          />
        )}
      </Touch>
      {news.kind === 'badge_earned' && (
        <NoticeBadge code={news.code} open={showsBadge} onClose={() => setShowsBadge(false)} />
      )}
    </>
  );
}
