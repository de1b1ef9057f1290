import type { ReactNode } from 'react';

import { Text } from '@/src/components/ui/Text';

interface Props {
  /** A figure and its unit. */
  text: string;
  isDoubtful?: boolean;
}

/** To be read at arm's length. */
export function LargeMeasure({ text, isDoubtful }: Props): ReactNode {
  const [figure, unit] = text.split(/(?=\s\D+$)/);

  return (
    <Text
      variant="figure"
      tone={isDoubtful ? 'faint' : 'ink'}
      maxFontSizeMultiplier={1.3}
      className="text-center text-[44px] leading-[52px]"
    >
      {figure}
      <Text variant="digits" tone="faint" className="text-[17px]">
        {unit}
      </Text>
    </Text>
  );
}
