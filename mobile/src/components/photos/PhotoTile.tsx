import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { usePhotoMark } from '@/src/hooks/photos/usePhotoMark';
import { type ShownPhoto, useLikes } from '@/src/hooks/photos/usePhotos';
import { useFormat } from '@/src/hooks/ui/useFormat';
import type { Tone } from '@/src/theme/tokens';

import { MARK_LOOKS } from './marks';
import { PhotoFrame } from './PhotoFrame';
import { UploadProgress } from './UploadProgress';

interface StickerProps {
  icon: LucideIcon;
  tone: Tone;
  filled?: boolean;
  label?: string;
}

function Sticker({ icon, tone, filled, label }: StickerProps): ReactNode {
  return (
    <View className="max-w-full flex-row items-center gap-0.5 rounded-md bg-card p-1">
      <Icon as={icon} tone={tone} filled={filled} size={12} />
      {label !== undefined && (
        <Text
          variant="smallStrong"
          tone={tone}
          maxFontSizeMultiplier={1.3}
          className="shrink text-[11px] leading-[13px]"
        >
          {label}
        </Text>
      )}
    </View>
  );
}

interface Props {
  photo: ShownPhoto;
  /** A small tile has no room for words. */
  shape: 'wide' | 'square' | 'small';
  onPress: () => void;
}

export function PhotoTile({ photo, shape, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const mark = usePhotoMark(photo);
  const { liked, count } = useLikes(photo);

  const markName = mark ? t(`photos.mark.${mark}`) : undefined;
  const spoken = [
    t('photos.by', { name: photo.author.displayName }),
    markName,
    count > 0 && t('photos.likes', { count }),
  ];

  return (
    <Touch
      className="justify-between p-1"
      style={{ aspectRatio: shape === 'wide' ? 3 / 2 : 1 }}
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <PhotoFrame photo={photo} size={shape === 'wide' ? 'full' : 'thumb'} />

      <View className="items-start">
        {mark && <Sticker {...MARK_LOOKS[mark]} label={shape === 'small' ? undefined : markName} />}
      </View>

      {mark === 'sending' && <UploadProgress />}
      {count > 0 && shape !== 'small' && (
        <View className="items-end">
          <Sticker
            icon={Heart}
            tone={liked ? 'alarm' : 'ink'}
            filled={liked}
            label={format.number(count)}
          />
        </View>
      )}
    </Touch>
  );
}
