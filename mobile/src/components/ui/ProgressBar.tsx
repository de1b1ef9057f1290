import { Progress, ProgressFilledTrack } from '@gluestack-ui/themed/build/components/Progress';
import type { ReactNode } from 'react';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export function ProgressBar({ label, share }: Props): ReactNode {
  return (
    <Progress aria-label={label} value={Math.round(share * 100)}>
      <ProgressFilledTrack />
    </Progress>
  );
}
