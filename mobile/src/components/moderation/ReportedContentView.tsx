import type { ReportedContent } from '@cengia/core/moderation';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ReportedPhoto } from '@/src/components/photos/ReportedPhoto';
import { Stars } from '@/src/components/ui/Stars';
import { Text } from '@/src/components/ui/Text';

export function ReportedContentView({ content }: { content: ReportedContent }): ReactNode {
  if (content.type === 'photo') return <ReportedPhoto photo={content} />;

  return (
    <View className="gap-1.5 rounded-lg bg-paper p-3">
      {content.type === 'review' && <Stars rating={content.rating} />}
      <Text>{content.text}</Text>
    </View>
  );
}
