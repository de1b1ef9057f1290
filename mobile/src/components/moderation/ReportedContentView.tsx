import type { ReportedContent } from '@cengia/core/moderation';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ConditionTags } from '@/src/components/conditions/ConditionTags';
import { ReportedPhoto } from '@/src/components/photos/ReportedPhoto';
import { Stars } from '@/src/components/ui/Stars';
import { Text } from '@/src/components/ui/Text';
import { useFormat } from '@/src/hooks/ui/useFormat';

export function ReportedContentView({ content }: { content: ReportedContent }): ReactNode {
  const format = useFormat();
  if (content.type === 'photo') return <ReportedPhoto photo={content} />;

  return (
    <View className="gap-1.5 rounded-lg bg-paper p-3">
      {content.type === 'review' && <Stars rating={content.rating} />}
      {'text' in content && <Text>{content.text}</Text>}
      {content.type === 'profile' && <Text variant="name">{content.displayName}</Text>}

      {content.type === 'conditions' && (
        <>
          <Text variant="label">{format.day(content.date)}</Text>
          <ConditionTags conditions={content.conditions} />
        </>
      )}

      {content.type === 'list' && (
        <>
          <Text variant="name">{content.name}</Text>
          {content.notes.length > 0 && <Text variant="small">{content.notes.join('\n')}</Text>}
        </>
      )}
    </View>
  );
}
