import { ANSWERS, type Outing } from '@cengia/core/outings';
import Ban from 'lucide-react-native/icons/ban';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/src/components/ui/Banner';
import { Note } from '@/src/components/ui/Note';
import { Segments } from '@/src/components/ui/Segments';
import { Text } from '@/src/components/ui/Text';
import { useFoundNoPlace, useOwnPart } from '@/src/hooks/outings/useOutings';
import { useUnsentState } from '@/src/hooks/sync/useUnsent';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { headCountText } from '@/src/lib/i18n/outingText';
import { showToast } from '@/src/store/toasts';

export function AnswerPicker({ outing }: { outing: Outing }): ReactNode {
  const { t } = useTranslation();
  const write = useWrite();
  const { id: outingId, places, goingCount } = outing;

  const given = useOwnPart(outing)?.answer ?? null;
  const foundNoPlace = useFoundNoPlace()(outingId);
  const isUnsent = useUnsentState(`outingAnswer:${outingId}`) !== undefined;
  const isFull = places !== null && goingCount >= places;

  function choose(answer: (typeof ANSWERS)[number]): void {
    if (answer === given && !foundNoPlace) return;

    if (answer === 'going' && isFull) showToast(t('outingNews.refusal.outing_full'), 'error');
    else void write({ kind: 'answerOuting', payload: { outingId, changes: { answer } } });
  }

  return (
    <>
      {given === null && (
        <Text variant="label" tone="rust" className="-mb-1 pt-1">
          {`${t('outings.question')} ${headCountText(t, outing)}`}
        </Text>
      )}
      <Segments
        question={t('outings.question')}
        options={ANSWERS}
        labelOf={(answer) => t(`outings.answer.${answer}`)}
        value={given}
        onChange={choose}
      />

      {foundNoPlace && (
        <Banner
          icon={Ban}
          tone="alarm"
          title={t('outings.noPlace')}
          message={t('outings.noPlaceMessage')}
        />
      )}
      {isUnsent && given === 'going' && places !== null && (
        <Note icon={Hourglass} text={t('outings.placeUnconfirmed')} />
      )}
    </>
  );
}
