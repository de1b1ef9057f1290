import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MemberLink } from '@/src/components/members/MemberLink';
import { Card } from '@/src/components/ui/Card';
import { Icon } from '@/src/components/ui/Icon';
import { Note } from '@/src/components/ui/Note';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { usePhotoMark } from '@/src/hooks/photos/usePhotoMark';
import type { ShownPhoto } from '@/src/hooks/photos/usePhotos';
import { useRouteName } from '@/src/hooks/routes/useCatalogue';
import { useAge } from '@/src/hooks/time/useAge';

import { LikeButton } from './LikeButton';
import { MARK_LOOKS } from './marks';
import { RefusalLink } from './RefusalLink';
import { UploadProgress } from './UploadProgress';

/** Who shared a photo and of which route, with its likes or what keeps it from the gallery. */
export function PhotoCredit({ photo }: { photo: ShownPhoto }): ReactNode {
  const { t } = useTranslation();
  const age = useAge();
  const mark = usePhotoMark(photo);
  const routeName = useRouteName();

  return (
    <Card className="gap-1.5 px-3 pb-1 pt-2.5">
      <View className="flex-row items-center gap-2">
        <MemberLink member={photo.author} detail={age(photo.createdAt)} />
        {photo.status === 'visible' && <LikeButton photo={photo} />}
      </View>

      {mark === 'refused' ? (
        <RefusalLink photoId={photo.id} />
      ) : (
        mark && <Note {...MARK_LOOKS[mark]} text={t(`photos.why.${mark}`)} />
      )}
      {mark === 'sending' && <UploadProgress />}

      <Touch
        role="link"
        className="min-h-11 flex-row items-center gap-1.5"
        onPress={() => router.push(`/route/${photo.routeId}`)}
      >
        <Icon as={MapPin} tone="pine" size={14} />
        <Text variant="smallStrong" tone="pine" numberOfLines={2} className="flex-1">
          {routeName(photo.routeId)}
        </Text>
        <Icon as={ChevronRight} tone="faint" size={18} />
      </Touch>
    </Card>
  );
}
