import { type EditableFacts, type Question, valuesIn } from '@cengia/core/routes';

import { changeTexts, type Wording } from './factText';
import { fromAnyArea } from './lookUp';

/** One of the editor's questions in words. `facts` are the route's, as they would be saved. */
export function questionTexts(
  wording: Wording,
  facts: EditableFacts,
  question: Question,
): string[] {
  const { t, format } = wording;
  const country = (code: string): string => fromAnyArea(t, `country.${code}`, code);

  switch (question.kind) {
    case 'edit_conflict': {
      const { current } = question;

      return changeTexts(wording, { ...facts, ...current }, valuesIn(facts, current)).map(
        (change) => t('questions.edit_conflict', { ...change }),
      );
    }
    case 'far_figure': {
      const { fact, last, given } = question;

      return changeTexts(wording, { ...facts, [fact]: last }, { [fact]: given }).map((change) =>
        t('questions.far_figure', { ...change }),
      );
    }
    case 'same_route':
      return [
        t('questions.same_route', {
          name: question.name,
          distance: format.distance(question.distanceM),
        }),
      ];
    case 'wrong_country': {
      const given = country(question.given);

      return question.found
        ? [t('questions.wrong_country', { given, found: country(question.found) })]
        : [t('questions.no_country', { given })];
    }
    case 'new_region': {
      const { given, nearby } = question;

      return [
        nearby
          ? t('questions.new_spelling', { given, nearby })
          : t('questions.new_region', { given }),
      ];
    }
    case 'off_track':
      return [t('questions.off_track', { distance: format.distance(question.distanceM) })];
  }
}
