import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useAsMember } from '@/src/hooks/account/useAsMember';
import { type ShownPhoto, useLikes } from '@/src/hooks/photos/usePhotos';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { useFormat } from '@/src/hooks/ui/useFormat';

export function LikeButton({ photo }: { photo: ShownPhoto }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const asMember = useAsMember();
  const write = useWrite();
  const { liked, count } = useLikes(photo);

  function press(): void {
    const payload = { photoId: photo.id, routeId: photo.routeId, liked: !liked };

    asMember(t('photos.signInToLike'), () => write({ kind: 'setPhotoLike', payload }));
  }

  return (
    <Touch
      role="checkbox"
      aria-checked={liked}
      aria-label={`${t('photos.like')}, ${t('photos.likes', { count })}`}
      className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-well px-3.5"
      onPress={press}
    >
      <Icon as={Heart} tone={liked ? 'alarm' : 'ink'} filled={liked} />
      <Text variant="figure" className="text-[15px]">
        {format.number(count)}
      </Text>
    </Touch>
  );
}
