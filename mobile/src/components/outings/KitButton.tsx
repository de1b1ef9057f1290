import { type KitEntry, kitFor } from '@cengia/core/outings';
import type { Timetable } from '@cengia/core/plan';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { Section } from '@/src/components/ui/Section';
import { Sheet } from '@/src/components/ui/Sheet';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { useRecords } from '@/src/hooks/sync/useRecords';
import { useWrite } from '@/src/hooks/sync/useWrite';

interface RowProps extends KitEntry {
  packed: boolean;
  onPress: () => unknown;
}

function KitRow({ item, reason, packed, onPress }: RowProps): ReactNode {
  const { t } = useTranslation();
  const ground = packed ? 'border-pine bg-pine' : 'border-faint';

  return (
    <Touch
      className="min-h-11 flex-row items-center gap-3 py-1"
      role="checkbox"
      aria-checked={packed}
      onPress={onPress}
    >
      <View className={`h-7 w-7 items-center justify-center rounded-lg border ${ground}`}>
        {packed && <Icon as={Check} tone="inverse" size={18} />}
      </View>
      <View className="flex-1">
        <Text tone={packed ? 'faint' : 'ink'}>{t(`kit.item.${item}`)}</Text>
        {reason && (
          <Text variant="caption" tone="rust">
            {t(`kit.reason.${reason}`)}
          </Text>
        )}
      </View>
    </Touch>
  );
}

interface Props {
  outingId: string;
  timetable: Timetable;
}

export function KitButton({ outingId, timetable }: Props): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const [open, setOpen] = useState(false);

  const ticks = useRecords('kitTick')?.filter((tick) => tick.outingId === outingId) ?? [];
  const kit = kitFor(timetable).map((entry) => ({
    ...entry,
    packed: ticks.some(({ item, packed }) => item === entry.item && packed),
  }));
  const done = kit.filter(({ packed }) => packed).length;
  const progress = t('kit.progress', { done, total: kit.length });

  return (
    <>
      <Touch
        className="min-h-11 max-w-[50%] flex-row items-center gap-1"
        onPress={() => setOpen(true)}
      >
        <Text variant="small" tone="faint" className="shrink text-right">
          {progress}
        </Text>
        <Icon as={ChevronRight} tone="faint" size={16} />
      </Touch>

      <Sheet open={open} title={t('kit.title')} onClose={() => setOpen(false)}>
        <Section title={progress}>
          <ProgressBar label={progress} share={done / kit.length} />
        </Section>
        <View>
          {kit.map(({ item, reason, packed }) => (
            <KitRow
              key={item}
              item={item}
              reason={reason}
              packed={packed}
              onPress={() =>
                write({ kind: 'tickKit', payload: { outingId, item, packed: !packed } })
              }
            />
          ))}
        </View>
        <Text variant="caption" tone="faint">
          {t('kit.caveat')}
        </Text>
      </Sheet>
    </>
  );
}
