import type { MemberNote } from '@cengia/core/lists';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Portrait } from '@/src/components/ui/Portrait';
import { Text } from '@/src/components/ui/Text';

export function MemberNotes({ notes }: { notes: MemberNote[] }): ReactNode {
  return notes.map(({ author, note }) => (
    <View key={author.id} className="flex-row gap-2.5 rounded-lg bg-well px-3 py-2">
      <View className="pt-1">
        <Portrait member={author} size={28} />
      </View>
      <View className="flex-1">
        <Text variant="smallStrong">{author.displayName}</Text>
        <Text variant="small">{note}</Text>
      </View>
    </View>
  ));
}
