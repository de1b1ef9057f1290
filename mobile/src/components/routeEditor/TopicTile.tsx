import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { type Topic, touches } from '@/src/lib/routeForm/topics';
import { changedFields } from '@/src/utils/changedFields';

const MARKS = {
  faulty: { icon: CircleAlert, tone: 'alarm', border: 'border-alarm' },
  changed: { icon: PencilLine, tone: 'pine', border: 'border-pine' },
} as const;

interface Props {
  topic: Topic;
  icon: LucideIcon;
  open: boolean;
  onPress: () => void;
}

/** Opens one part of the form, and shows whether that part has changes or errors. */
export function TopicTile({ topic, icon, open, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { errors, defaultValues = {} } = useFormState();
  // The form changes `dirtyFields` in place, which a memoised component never notices.
  const changed = useWatch({
    compute: (values) => touches(topic, changedFields(defaultValues, values)),
  });

  const name = t(`routeForm.topic.${topic}`);
  const state = touches(topic, errors) ? 'faulty' : changed && 'changed';
  const look = state ? MARKS[state] : ({ icon, tone: 'ink', border: 'border-line' } as const);
  const tone = open ? 'inverse' : look.tone;

  return (
    <Touch
      aria-expanded={open}
      aria-label={state ? `${name}. ${t(`routeForm.${state}`)}` : name}
      className={`min-h-11 grow basis-2/5 flex-row items-center gap-2 rounded-xl border px-2.5 py-0.5 ${open ? 'border-pine bg-pine' : `bg-card ${look.border}`}`}
      onPress={onPress}
    >
      <Icon as={look.icon} tone={tone} size={16} />
      <Text variant="small" tone={tone} className="flex-1 text-[13px] leading-[17px]">
        {name}
      </Text>
    </Touch>
  );
}
