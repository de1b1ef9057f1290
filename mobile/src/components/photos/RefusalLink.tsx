import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Note } from '@/src/components/ui/Note';
import { Touch } from '@/src/components/ui/Touch';
import { useUnsent } from '@/src/hooks/sync/useUnsent';
import { describeRefusal } from '@/src/lib/i18n/lookUp';
import { targetOf } from '@/src/lib/sync/kinds';

import { MARK_LOOKS } from './marks';

/** Says why a photo was not sent, and leads to where it can be tried again. */
export function RefusalLink({ photoId }: { photoId: string }): ReactNode {
  const { t } = useTranslation();
  const upload = useUnsent()?.find((write) => targetOf(write) === `photo:${photoId}`);
  if (!upload?.error) return null;

  return (
    <Touch
      role="link"
      className="min-h-11 flex-row items-center gap-1.5"
      onPress={() => router.push('/unsent')}
    >
      <View className="flex-1">
        <Note {...MARK_LOOKS.refused} text={describeRefusal(t, upload.error)} />
      </View>
      <Icon as={ChevronRight} tone="faint" size={18} />
    </Touch>
  );
}
