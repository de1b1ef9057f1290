import type { News } from '@cengia/core/inbox';
import type { TFunction } from 'i18next';

type OutingNews = Extract<News, { outingId: string }>;

export function outingSentence(
  t: TFunction,
  news: OutingNews,
  facts: Record<'actor' | 'route' | 'day', string>,
): string {
  switch (news.kind) {
    case 'outing_changed':
      return t(`outingNews.changed.${news.change}`, facts);
    case 'outing_answered':
      return t(`outingNews.answered.${news.answer ?? 'joined'}`, facts);
    case 'outing_warning':
      return news.warning === 'closed' || news.warning === 'retired'
        ? t(`outingNews.${news.warning}`, facts)
        : t('outingNews.hazard', { ...facts, hazard: t(`conditions.name.${news.warning}`) });
  }
}
