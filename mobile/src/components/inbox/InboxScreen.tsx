import { append } from '@cengia/core/collections';
import type { Notice } from '@cengia/core/inbox';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupedList } from '@/src/components/ui/GroupedList';
import { IconButton } from '@/src/components/ui/IconButton';
import { Placeholders } from '@/src/components/ui/Placeholders';
import { Screen } from '@/src/components/ui/Screen';
import { Sheet } from '@/src/components/ui/Sheet';
import { Signpost } from '@/src/components/ui/Signpost';
import { Text } from '@/src/components/ui/Text';
import { useMarkRead, useNotices } from '@/src/hooks/community/useNotices';
import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { useAge } from '@/src/hooks/time/useAge';

import { NoticeRow } from './NoticeRow';
import { NoticeSwitches } from './NoticeSwitches';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const { refresh } = useRuntime();
  const notices = useNotices();
  const markRead = useMarkRead();
  const [choosing, setChoosing] = useState(false);
  const age = useAge();
  const hasNotices = Boolean(notices?.length);

  const byDay = new Map<string, Notice[]>();
  for (const notice of notices ?? []) append(byDay, age(notice.createdAt), notice);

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
        <GroupedList
          groups={[...byDay].map(([day, items]) => ({
            key: day,
            heading: (
              <Text role="heading" variant="label">
                {day}
              </Text>
            ),
            items,
          }))}
          keyOf={({ id }) => id}
          rowFor={(notice) => <NoticeRow notice={notice} />}
        />
      )}

      <Sheet open={choosing} title={t('inbox.choose')} onClose={() => setChoosing(false)}>
        <NoticeSwitches />
      </Sheet>
    </Screen>
  );
}
