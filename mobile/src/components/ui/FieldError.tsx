import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Note } from './Note';

export function FieldError({ message }: { message?: string | null }): ReactNode {
  if (!message) return null;

  return (
    <View role="alert" aria-live="polite">
      <Note icon={CircleAlert} tone="alarm" text={message} />
    </View>
  );
}
