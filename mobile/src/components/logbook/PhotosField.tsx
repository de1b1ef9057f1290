import { PHOTOS_PER_CHECK_IN } from '@cengia/core/photos';
import Eye from 'lucide-react-native/icons/eye';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { PhotoFrame } from '@/src/components/photos/PhotoFrame';
import { Icon } from '@/src/components/ui/Icon';
import { Note } from '@/src/components/ui/Note';
import { Section } from '@/src/components/ui/Section';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import type { CheckInPhotos } from '@/src/hooks/logbook/useCheckInPhotos';
import { usePalette } from '@/src/theme/usePalette';

type Props = CheckInPhotos & { keptPrivate: boolean };

export function PhotosField({ photos, preparing, add, remove, keptPrivate }: Props): ReactNode {
  const { t } = useTranslation();
  const { faint } = usePalette();
  const isEmpty = photos.length === 0;

  return (
    <Section title={t('photos.field', { number: photos.length, total: PHOTOS_PER_CHECK_IN })}>
      <View className="-m-1 flex-row flex-wrap">
        {photos.map((photo, index) => (
          <View key={photo.id} className="min-h-24 w-[33.33%] p-1">
            <View className="grow items-end">
              <PhotoFrame photo={photo} />
              <Touch
                className="h-11 w-11 items-end p-1"
                aria-label={t('photos.leaveOut', { number: index + 1 })}
                onPress={() => remove(photo.id)}
              >
                <View className="rounded-full bg-card p-1">
                  <Icon as={X} size={16} />
                </View>
              </Touch>
            </View>
          </View>
        ))}

        {photos.length < PHOTOS_PER_CHECK_IN && (
          <View className="min-h-24 w-[33.33%] grow p-1">
            <Touch
              className={`grow items-center justify-center rounded-xl border border-dashed border-faint p-1 ${isEmpty ? 'flex-row gap-2' : 'gap-1'}`}
              aria-busy={preparing}
              disabled={preparing}
              onPress={add}
            >
              {preparing ? (
                <ActivityIndicator aria-hidden color={faint} />
              ) : (
                <Icon as={ImagePlus} tone="faint" />
              )}
              <Text
                variant={isEmpty ? 'body' : 'caption'}
                tone="faint"
                className="shrink text-center"
              >
                {preparing ? t('photos.preparing') : t('photos.add')}
              </Text>
            </Touch>
          </View>
        )}
      </View>

      {!isEmpty && !keptPrivate && <Note icon={Eye} text={t('photos.arePublic')} />}
    </Section>
  );
}
