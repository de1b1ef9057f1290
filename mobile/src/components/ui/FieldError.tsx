import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/ui/useAnnouncement';

import { Note } from './Note';

export function FieldError({ message }: { message?: string | null }): ReactNode {
  useAnnouncement(message);

  if (!message) return null;

  return (
    <View role="alert">
      <Note icon={CircleAlert} tone="alarm" text={message} />
    </View>
  );
}
