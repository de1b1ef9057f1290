import type { Author } from '@cengia/core/members';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { seededRandom } from '@/src/utils/seededRandom';

import { Text } from './Text';

const GROUNDS = ['bg-sky', 'bg-pine', 'bg-rust', 'bg-faint'];

function initialsOf(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);

  return words.map(([first]) => first?.toUpperCase()).join('');
}

/** A member's picture, or their initials. Their name always stands beside it. */
export function Portrait({ member, size = 40 }: { member: Author; size?: number }): ReactNode {
  const ground = GROUNDS[Math.floor(seededRandom(member.id)() * GROUNDS.length)];

  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-full ${ground}`}
      style={{ width: size, height: size }}
    >
      <Text
        variant="name"
        tone="inverse"
        allowFontScaling={false}
        style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
      >
        {initialsOf(member.displayName)}
      </Text>
      {member.avatarUrl !== null && (
        <Image source={member.avatarUrl} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}
