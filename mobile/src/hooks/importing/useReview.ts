import { IMPORTED_CHECK_INS_MAX } from '@cengia/core/checkins';
import {
  type Answers,
  type BelongingsReview,
  countOf,
  type Fresh,
  isToBeAdded,
  type Logbook,
  loggedClimbsOf,
  type Review,
  reviewBelongings,
  reviewOf,
} from '@cengia/core/importing';
import { OWN_CLIMBS_MAX } from '@cengia/core/ownRoutes';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useCatalogue } from '@/src/hooks/routes/useCatalogue';
import { useWrite } from '@/src/hooks/sync/useWrite';
import { useToday } from '@/src/hooks/time/useToday';
import { climbsOf, type Findings } from '@/src/lib/importing/findings';
import { type Holdings, writesOfImport } from '@/src/lib/importing/writes';
import { askToConfirm } from '@/src/store/confirmation';
import { showToast } from '@/src/store/toasts';

export function useReview(findings: Findings, answers: Answers, logbook: Logbook): Review {
  const { byId } = useCatalogue();
  const today = useToday();

  return reviewOf(climbsOf(findings), answers, { byId, logbook: loggedClimbsOf(logbook), today });
}

export function useBelongingsReview(
  { exports, photos }: Findings,
  { items }: Review,
  { held }: Holdings,
): BelongingsReview {
  const { byId } = useCatalogue();

  return reviewBelongings(exports, { byId, held, items, copies: photos.ids });
}

/** Gives false if nothing was saved, once the member has been told why. */
export function useSaveImport(
  name: string,
  { items }: Review,
  fresh: Fresh,
  holdings: Holdings,
): () => Promise<boolean> {
  const { t } = useTranslation();
  const today = useToday();
  const write = useWrite();

  function overflows(kind: 'route' | 'own', logged: number, most: number): boolean {
    const isFull =
      logged + items.filter((item) => isToBeAdded(item) && item.verdict.is === kind).length > most;
    if (isFull) showToast(t('importReview.noRoom', { most }), 'error');

    return isFull;
  }

  async function mayLeaveUnanswered(): Promise<boolean> {
    const count = items.filter(({ verdict }) => verdict.is === 'doubtful').length;
    if (count === 0) return true;

    return askToConfirm({
      title: t('importReview.unanswered', { count }),
      message: t('importReview.unansweredMessage'),
      confirmLabel: t('importReview.addRest'),
    });
  }

  return async () => {
    const imported = holdings.checkIns.filter((checkIn) => checkIn.imported).length;

    const isSaved =
      !overflows('route', imported, IMPORTED_CHECK_INS_MAX) &&
      !overflows('own', holdings.ownClimbs.length, OWN_CLIMBS_MAX) &&
      (await mayLeaveUnanswered()) &&
      (await write(...writesOfImport(items, fresh, { name, holdings, today, newId: randomUUID })));

    const count = items.filter(isToBeAdded).length + countOf(fresh);
    if (isSaved)
      showToast(t(countOf(fresh) > 0 ? 'belongings.added' : 'importReview.added', { count }));

    return isSaved;
  };
}
