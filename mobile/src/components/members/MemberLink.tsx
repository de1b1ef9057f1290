import type { Author } from '@cengia/core/members';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Portrait } from '@/src/components/ui/Portrait';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';

interface Props {
  member: Author;
  /** A line under the name, such as when they posted. */
  detail?: string;
}

/** A member's portrait and name, which open their profile. It takes only the width that it needs. */
export function MemberLink({ member, detail }: Props): ReactNode {
  return (
    <Touch
      role="link"
      className="mr-auto min-h-11 max-w-full shrink flex-row items-center gap-2.5"
      onPress={() => router.push(`/member/${member.id}`)}
    >
      <Portrait member={member} size={36} />
      <View className="shrink">
        <Text variant="name" numberOfLines={2}>
          {member.displayName}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" tone="faint">
            {detail}
          </Text>
        )}
      </View>
    </Touch>
  );
}
