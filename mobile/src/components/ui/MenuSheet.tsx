import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/src/theme/tokens';

import { Row } from './Row';
import { Sheet } from './Sheet';

interface Choice {
  icon: LucideIcon;
  label: string;
  tone?: Tone;
  onPress: () => unknown;
}

interface Props {
  open: boolean;
  title: string;
  onClose: () => void;
  /** False stands for a choice that does not apply. */
  choices: (Choice | false)[];
}

/** A few things to do with one record. Choosing one closes it. */
export function MenuSheet({ choices, ...sheet }: Props): ReactNode {
  function choose({ onPress }: Choice): void {
    sheet.onClose();
    onPress();
  }

  return (
    <Sheet {...sheet}>
      <View className="gap-1">
        {choices.map(
          (choice) =>
            choice && (
              <Row key={choice.label} {...choice} end={null} onPress={() => choose(choice)} />
            ),
        )}
      </View>
    </Sheet>
  );
}
