import type { Post } from '@cengia/core/posts';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '../../hooks/useAccount';
import type { Signed } from '../../hooks/useRoutePosts';
import type { RecordKey } from '../../lib/sync/kinds/kind';
import { MemberLink } from '../members/MemberLink';
import { UnsentMark } from '../outbox/UnsentMark';
import { ReportButton } from '../reports/ReportButton';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Note } from '../ui/Note';
import { Text } from '../ui/Text';

interface Props {
  type: 'review' | 'tip';
  post: Signed<Post>;
  record: RecordKey;
  /** When it was posted, in words. */
  age: string;
  onEdit: () => void;
  /** Stands above the text. */
  children?: ReactNode;
}

/** A review or a tip. Its author can edit it, and anyone else can report it. */
export function PostCard({ type, post, record, age, onEdit, children }: Props): ReactNode {
  const { t } = useTranslation();
  const isOwn = useAccount()?.id === post.userId;
  const look = { shape: 'bare', tone: 'faint' } as const;

  return (
    <Card className="gap-2 pt-2.5">
      <View className="-mr-2 flex-row items-center">
        <MemberLink member={post.author} detail={age} />
        {isOwn ? (
          <IconButton {...look} icon={Pencil} label={t(`${type}s.edit`)} onPress={onEdit} />
        ) : (
          <ReportButton {...look} target={{ type, id: post.id }} author={post.author} />
        )}
      </View>

      {children}
      <Text>{post.text}</Text>

      {post.status === 'hidden' && <Note icon={EyeOff} tone="alarm" text={t('reports.hidden')} />}
      {isOwn && <UnsentMark record={record} />}
    </Card>
  );
}
