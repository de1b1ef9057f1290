import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Row } from '@/src/components/ui/Row';
import { Text } from '@/src/components/ui/Text';

import { type Question, ValueSheet } from './ValueSheet';

interface Props<Value> extends Question<Value> {
  icon: LucideIcon;
  detail?: string;
  /** The figure at its end. Null asks for one. */
  shown?: string | null;
}

/** One value of a day, which a tap changes. */
export function ValueRow<Value>({ icon, detail, shown, ...question }: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);

  return (
    <>
      <Row
        icon={icon}
        label={question.title}
        detail={detail}
        onPress={() => setOpen(true)}
        end={
          <View className="flex-row items-center gap-1">
            {shown === null && (
              <Text variant="smallStrong" tone="rust">
                {t('plan.fillIn')}
              </Text>
            )}
            {typeof shown === 'string' && (
              <Text variant="figure" className="text-[15px]">
                {shown}
              </Text>
            )}
            <Icon as={ChevronRight} tone="faint" size={18} />
          </View>
        }
      />
      <ValueSheet question={question} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
