import { PACES } from '@cengia/core/plan';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Row } from '@/src/components/ui/Row';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';

const NAMES = Object.keys(PACES) as (keyof typeof PACES)[];

interface Props {
  pace: number;
  /** Without it, the pace is only shown. */
  onChange?: (pace: number) => void;
}

export function PaceButton({ pace, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  const chosen = NAMES.find((name) => PACES[name] === pace);
  const label = (
    <Text variant="smallStrong" tone={onChange ? 'pine' : 'faint'} className="shrink">
      {chosen ? t(`timetable.pace.${chosen}`) : t('timetable.pace.share', { pace })}
    </Text>
  );

  if (!onChange) return label;

  function choose(next: number): void {
    setOpen(false);
    onChange?.(next);
  }

  return (
    <>
      <Touch className="min-h-11 shrink flex-row items-center gap-1" onPress={() => setOpen(true)}>
        {label}
        <Icon as={ChevronDown} tone="pine" size={16} />
      </Touch>

      <Sheet open={open} title={t('timetable.pace.title')} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={t('timetable.pace.title')} className="gap-2">
          {NAMES.map((name) => (
            <Touch
              key={name}
              role="radio"
              aria-checked={name === chosen}
              onPress={() => choose(PACES[name])}
            >
              <Row
                label={t(`timetable.pace.${name}`)}
                detail={t('timetable.pace.share', { pace: PACES[name] })}
                end={name === chosen && <Icon as={Check} tone="pine" />}
              />
            </Touch>
          ))}
        </View>
      </Sheet>
    </>
  );
}
