import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { Scene } from '@/src/components/ui/Scene';
import { Text } from '@/src/components/ui/Text';

import { SignInButton } from './SignInButton';

/** What a guest sees where a member's own things would be. */
export function GuestInvitation({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Card className="gap-0 p-0">
      <View className="h-36">
        <Scene seed={title} />
      </View>
      <View className="gap-2 px-4 pb-1 pt-4">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text tone="faint" className="pb-2">
          {message}
        </Text>
        <SignInButton />
      </View>
    </Card>
  );
}
