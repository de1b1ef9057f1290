import { correctionApi, type Decision, type WaitingCorrection } from '@cengia/core/corrections';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SuggestionCard } from '@/src/components/moderation/SuggestionCard';
import { useDecide } from '@/src/hooks/moderation/useModeration';
import { useQuestions } from '@/src/hooks/moderation/useQuestions';
import { useWording } from '@/src/hooks/moderation/useWording';
import type { CallApi } from '@/src/lib/api/client';
import { changeTexts } from '@/src/lib/i18n/factText';

import { ChangeList } from './ChangeList';

export function CorrectionCard({ item }: { item: WaitingCorrection }): ReactNode {
  const { t } = useTranslation();
  const decide = useDecide();
  const wording = useWording();
  const ask = useQuestions('accept');
  const { id, route, changes } = item;

  function answer(status: Decision['status']): Promise<boolean> {
    async function request(call: CallApi): Promise<unknown> {
      const proposal = { id: route.id, changes, basedOn: item.basedOn };
      const basedOn = status === 'accepted' ? await ask(proposal, { ...route, ...changes }) : {};

      return basedOn && call(correctionApi.decide, { params: { id }, body: { status, basedOn } });
    }

    return decide({ request, done: t(`corrections.done.${status}`) });
  }

  return (
    <SuggestionCard item={item} onAnswer={answer}>
      <ChangeList
        area="corrections"
        changes={changeTexts(wording, route, changes, route.estimated)}
      />
    </SuggestionCard>
  );
}
