import { Progress, ProgressFilledTrack } from '@gluestack-ui/themed/build/components/Progress';
import type { ReactNode } from 'react';

import { usePalette } from '@/src/theme/usePalette';

interface Props {
  label: string;
  /** From 0 to 1. */
  share: number;
  tone?: 'pine' | 'sky';
}

export function ProgressBar({ label, share, tone = 'pine' }: Props): ReactNode {
  const palette = usePalette();

  return (
    <Progress
      aria-label={label}
      // gluestack adds it, but ARIA allows none on a progress bar.
      aria-orientation={undefined}
      value={Math.round(share * 100)}
      style={{ backgroundColor: palette.line }}
    >
      <ProgressFilledTrack style={{ backgroundColor: palette[tone] }} />
    </Progress>
  );
}
