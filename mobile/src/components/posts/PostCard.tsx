import type { Post } from '@cengia/core/posts';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberLink } from '@/src/components/members/MemberLink';
import { UnsentMark } from '@/src/components/outbox/UnsentMark';
import { ReportButton } from '@/src/components/reports/ReportButton';
import { Card } from '@/src/components/ui/Card';
import { IconButton } from '@/src/components/ui/IconButton';
import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import { useAccount } from '@/src/hooks/account/useAccount';
import type { Signed } from '@/src/hooks/routes/useRoutePosts';
import type { RecordKey } from '@/src/lib/sync/kinds/kind';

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
