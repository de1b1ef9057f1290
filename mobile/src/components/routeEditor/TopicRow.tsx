import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';
import { type Topic, touches } from '@/src/lib/routeForm/topics';
import { changedFields } from '@/src/utils/changedFields';

const MARKS = {
  faulty: { icon: CircleAlert, tone: 'alarm', ground: 'bg-alarm' },
  changed: { icon: PencilLine, tone: 'pine', ground: 'bg-pine' },
} as const;

interface Props {
  topic: Topic;
  icon: LucideIcon;
  /** What the route has on it now: empty if nothing is recorded, and undefined for a new route. */
  recorded?: string;
  open: boolean;
  onPress: () => void;
}

/** Opens one part of the form. It says what is known, or that the part has changes or errors. */
export function TopicRow({ topic, icon, recorded, open, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const { errors, defaultValues = {} } = useFormState();
  // The form changes `dirtyFields` in place, which a memoised component never notices.
  const changed = useWatch({
    compute: (values) => touches(topic, changedFields(defaultValues, values)),
  });

  const name = t(`routeForm.topic.${topic}`);
  const state = touches(topic, errors) ? 'faulty' : changed && 'changed';
  const mark = state ? MARKS[state] : undefined;

  function detail(): { text: string; tone: 'faint' | 'rust' | 'pine' | 'alarm' } {
    if (open) return { text: t(`routeForm.about.${topic}`), tone: 'faint' };
    if (state) return { text: t(`routeForm.${state}`), tone: MARKS[state].tone };
    if (recorded === '') return { text: t('common.notRecorded'), tone: 'rust' };

    return { text: recorded ?? t(`routeForm.about.${topic}`), tone: 'faint' };
  }

  const { text, tone } = detail();

  return (
    <Touch
      aria-expanded={open}
      aria-label={state ? `${name}. ${t(`routeForm.${state}`)}` : name}
      accessibilityHint={text}
      className="min-h-14 flex-row items-center gap-3 py-1.5"
      onPress={onPress}
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-full ${mark?.ground ?? (open ? 'bg-ink' : 'bg-well')}`}
      >
        <Icon as={mark?.icon ?? icon} tone={mark || open ? 'inverse' : 'ink'} size={18} />
      </View>
      <View className="flex-1">
        <Text variant="name" className="text-[15px] leading-[20px]">
          {name}
        </Text>
        <Text variant="small" tone={tone} className="text-[13px] leading-[18px]">
          {text}
        </Text>
      </View>
      <Icon as={open ? ChevronUp : ChevronDown} tone="faint" size={18} />
    </Touch>
  );
}
