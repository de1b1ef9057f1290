import type { Verdict } from '@cengia/core/importing';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touch } from '@/src/components/ui/Touch';

interface LinkProps {
  label: string;
  /** Left out for one that opens something. */
  chosen?: boolean;
  onPress: () => void;
}

export function AnswerLink({ label, chosen, onPress }: LinkProps): ReactNode {
  return (
    <Touch
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      className="min-h-11 min-w-11 flex-row items-center gap-1"
      onPress={onPress}
    >
      {chosen && <Icon as={CircleCheck} tone="pine" size={16} />}
      <Text variant="smallStrong" tone="pine" className={chosen ? 'underline' : ''}>
        {label}
      </Text>
    </Touch>
  );
}

interface Props {
  verdict: Verdict;
  onAnswer: (verdict: Verdict) => void;
}

/** What can become of a row other than a route of the catalogue. */
export function OtherAnswers({ verdict, onAnswer }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <AnswerLink
        label={t('importReview.keepOwn')}
        chosen={verdict.is === 'own'}
        onPress={() => onAnswer({ is: 'own' })}
      />
      <AnswerLink
        label={t('importReview.leaveOut')}
        chosen={verdict.is === 'leftOut'}
        onPress={() => onAnswer({ is: 'leftOut', reason: 'by_choice' })}
      />
    </>
  );
}
