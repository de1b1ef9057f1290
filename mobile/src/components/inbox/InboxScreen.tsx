import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/src/components/ui/CardList';
import { IconButton } from '@/src/components/ui/IconButton';
import { Placeholders } from '@/src/components/ui/Placeholders';
import { Screen } from '@/src/components/ui/Screen';
import { Sheet } from '@/src/components/ui/Sheet';
import { Signpost } from '@/src/components/ui/Signpost';
import { useMarkRead, useNotices } from '@/src/hooks/community/useNotices';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';

import { NoticeRow } from './NoticeRow';
import { NoticeSwitches } from './NoticeSwitches';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { refresh } = useRuntime();
  const notices = useNotices();
  const markRead = useMarkRead();
  const [choosing, setChoosing] = useState(false);
  const hasNotices = Boolean(notices?.length);

  useEffect(() => void refresh(), [refresh]);

  return (
    <Screen
      title={t('inbox.title')}
      scrolls={!hasNotices}
      actions={
        <>
          {notices?.some(({ read }) => !read) && (
            <IconButton
              icon={CheckCheck}
              label={t('inbox.markAllRead')}
              onPress={() => markRead(notices)}
            />
          )}
          <IconButton
            icon={SlidersHorizontal}
            label={t('inbox.choose')}
            onPress={() => setChoosing(true)}
          />
        </>
      }
    >
      {!notices && <Placeholders />}
      {notices?.length === 0 && (
        <Signpost icon={Bell} title={t('inbox.empty')} message={t('inbox.emptyMessage')} />
      )}
      {hasNotices && (
        <CardList
          data={notices}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <NoticeRow notice={item} />}
        />
      )}

      <Sheet open={choosing} title={t('inbox.choose')} onClose={() => setChoosing(false)}>
        <NoticeSwitches />
      </Sheet>
    </Screen>
  );
}
