import type { List } from '@cengia/core/lists';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '@/src/components/ui/Note';

/** Says who will read a note on this list, while it is being written. */
export function NoteAudience({ list, isOwn }: { list: List; isOwn?: boolean }): ReactNode {
  const { t } = useTranslation();

  if (list.groupId)
    return <Note icon={Users} text={t(`lists.audience.${isOwn ? 'own' : 'group'}`)} />;
  if (list.shared) return <Note icon={Link} text={t('lists.audience.link')} />;

  return <Note icon={Lock} text={t('lists.audience.owner')} />;
}
