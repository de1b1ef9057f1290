import { type EditableFacts, type Proposal, routeApi, type RouteValues } from '@cengia/core/routes';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/src/hooks/runtime/useRuntime';
import { questionTexts } from '@/src/lib/i18n/questionText';
import { askToConfirm } from '@/src/store/confirmation';

import { useWording } from './useWording';

/** Gives the `basedOn` to save with, or null if the moderator would rather not go on. */
type Ask = (proposal: Proposal, facts: EditableFacts) => Promise<RouteValues | null>;

/** Puts the server's doubts about a change to the moderator, if it has any. */
export function useQuestions(step: 'save' | 'accept'): Ask {
  const { t } = useTranslation();
  const wording = useWording();
  const { call } = useRuntime();

  return async (proposal, facts) => {
    const { questions } = await call(routeApi.question, { body: proposal });
    if (questions.length === 0) return { ...proposal.basedOn };

    const conflict = questions.find((question) => question.kind === 'edit_conflict');

    const confirmed = await askToConfirm({
      title: t(conflict ? 'questions.conflictTitle' : 'questions.title'),
      message: questions.flatMap((each) => questionTexts(wording, facts, each)).join('\n\n'),
      confirmLabel: t(`questions.${step}`),
      cancelLabel: t('questions.goBack'),
      destructive: conflict !== undefined,
    });

    return confirmed ? { ...proposal.basedOn, ...conflict?.current } : null;
  };
}
