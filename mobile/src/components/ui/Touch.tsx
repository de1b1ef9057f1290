import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of all that can be tapped: it has a role, and shows that it is pressed or disabled. */
export function Touch({ className = '', ...props }: PressableProps): ReactNode {
  const dimming = props.disabled ? 'opacity-50' : '';

  return (
    <Pressable role="button" className={`active:opacity-70 ${dimming} ${className}`} {...props} />
  );
}
