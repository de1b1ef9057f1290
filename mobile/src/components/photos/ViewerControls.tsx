import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/src/components/ui/IconButton';
import { Text } from '@/src/components/ui/Text';
import type { ShownPhoto } from '@/src/hooks/photos/usePhotos';
import { goBack } from '@/src/utils/goBack';

import { PhotoAction } from './PhotoAction';
import { PhotoCredit } from './PhotoCredit';

interface Props {
  photo: ShownPhoto;
  index: number;
  loaded: number;
  hasMore?: boolean;
  onTurnTo: (index: number) => void;
}

/** What floats above and below the photo in the viewer. */
export function ViewerControls({ photo, index, loaded, hasMore, onTurnTo }: Props): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const number = index + 1;
  const total = hasMore ? `${loaded}+` : loaded;

  return (
    <>
      <View
        className="absolute inset-x-4 h-16 flex-row items-center justify-between"
        style={{ top }}
      >
        <IconButton icon={X} label={t('common.close')} onPress={goBack} />

        <View className="flex-row items-center rounded-full border border-line bg-card">
          <IconButton
            shape="bare"
            icon={ChevronLeft}
            label={t('photos.previous')}
            disabled={number === 1}
            onPress={() => onTurnTo(index - 1)}
          />
          <Text
            role="heading"
            aria-live="polite"
            aria-label={t('photos.numbered', { number, total })}
            variant="digits"
            maxFontSizeMultiplier={1.4}
          >
            {number} / {total}
          </Text>
          <IconButton
            shape="bare"
            icon={ChevronRight}
            label={t('photos.next')}
            disabled={number === loaded}
            onPress={() => onTurnTo(index + 1)}
          />
        </View>

        <PhotoAction photo={photo} />
      </View>

      <View className="absolute inset-x-4 mb-4" style={{ bottom }}>
        <PhotoCredit photo={photo} />
      </View>
    </>
  );
}
