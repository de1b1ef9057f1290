import {
  type Review,
  REVIEW_TEXT_MAX,
  type ReviewForm,
  reviewFormSchema,
} from '@cengia/core/reviews';
import type { Route } from '@cengia/core/routes';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PostEditor } from '@/src/components/posts/PostEditor';
import { FieldError } from '@/src/components/ui/FieldError';
import { Section } from '@/src/components/ui/Section';
import { StarPicker } from '@/src/components/ui/StarPicker';
import { TextField } from '@/src/components/ui/TextField';
import { useNewId } from '@/src/hooks/forms/useNewId';
import { useSchemaForm } from '@/src/hooks/forms/useSchemaForm';
import { useLogbook } from '@/src/hooks/logbook/useLogbook';
import { useRecords } from '@/src/hooks/sync/useRecords';
import type { Write } from '@/src/lib/sync/kinds';
import { changedFields } from '@/src/utils/changedFields';

interface Props {
  route: Route;
  found?: Review;
  /** The stars that the member last gave the route in a check-in. */
  rated?: number;
}

function Editor({ route, found, rated }: Props): ReactNode {
  const { t } = useTranslation();
  // Fixed as the form opens, whatever a sync brings meanwhile.
  const [review] = useState(found);
  const id = useNewId();
  const routeId = route.id;

  const form = useSchemaForm(reviewFormSchema, {
    rating: review?.rating ?? rated,
    text: review?.text ?? '',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'rating' });

  function toWrite(values: ReviewForm): Write {
    return review
      ? { kind: 'editReview', payload: { routeId, changes: changedFields(review, values) } }
      : { kind: 'postReview', payload: { ...values, id, routeId } };
  }

  return (
    <PostEditor
      area="reviews"
      route={route}
      form={form}
      hidden={found?.status === 'hidden'}
      toWrite={toWrite}
      removal={review && { kind: 'removeReview', payload: { routeId } }}
    >
      <Section title={t('reviews.rating')}>
        <StarPicker label={t('reviews.rating')} value={field.value} onChange={field.onChange} />
        <FieldError message={fieldState.error && t('reviews.ratingMissing')} />
      </Section>
      <TextField
        control={form.control}
        name="text"
        label={t('reviews.text')}
        placeholder={t('reviews.prompt')}
        limit={REVIEW_TEXT_MAX}
        multiline
      />
    </PostEditor>
  );
}

/** Writes the member's review of a route, or edits the one that they have. */
export function ReviewScreen({ route }: { route: Route }): ReactNode {
  const reviews = useRecords('review');
  const logbook = useLogbook();
  if (!reviews || !logbook) return null;

  const review = reviews.find(({ routeId }) => routeId === route.id);
  const climb = logbook.find(({ routeId, rating }) => routeId === route.id && rating !== null);

  return <Editor route={route} found={review} rated={climb?.rating ?? undefined} />;
}
