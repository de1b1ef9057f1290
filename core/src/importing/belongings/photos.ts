import { type CheckIn, knownDate } from '../../checkins';
import { append } from '../../collections';
import { type ImportBatch, markOf } from '../../imports';
import { type Photo, PHOTOS_PER_CHECK_IN } from '../../photos';
import type { KnownDate } from '../found';
import type { ReviewItem } from '../review/review';
import type { Exported } from './exported';
import { newAmong, oldestFirst, type Sieve } from './sieve';

export interface FreshPhoto extends Pick<Photo, 'id' | 'routeId' | 'width' | 'height'> {
  keptPrivate: boolean;
  /** The climb that it belonged to, as the export has it. */
  climb?: { id: string; date: KnownDate };
}

interface Sources {
  held: readonly Photo[];
  /** The export's climbs, with the member's answers. */
  items: readonly ReviewItem[];
  /** The new id of each photo whose file was in the archive, by its old one. */
  copies: ReadonlyMap<string, string>;
}

/** A photo follows its climb, to another route too. In any doubt it is private. */
export function freshPhotos(exported: Exported, sources: Sources, sieve: Sieve): FreshPhoto[] {
  const isNew = newAmong(sources.held.map(({ id }) => markOf(id)));
  const climbs = new Map(sources.items.map((item) => [item.exportedId, item]));

  return sieve.sift('photo', oldestFirst(exported.photo), (photo) => {
    const { checkInId, status, width, height } = photo;
    if (!isNew(markOf(photo.id))) return 'held';
    if (status === 'hidden') return 'hidden';

    const id = sources.copies.get(photo.id);
    if (!id || status === 'failed') return 'no_file';

    const climb = checkInId === null ? undefined : climbs.get(checkInId);
    const verdict = climb?.verdict;
    const routeId = verdict?.is === 'route' ? verdict.routeId : sieve.routeIdOf(photo);
    if (!routeId) return 'no_route';

    const isRepeat = verdict?.is === 'leftOut' && verdict.reason === 'repeated';
    if (verdict && verdict.is !== 'route' && !isRepeat) return 'no_climb';

    // One that was itself being imported can have been private, whatever its climb.
    const wasOnItsWay =
      status === 'pending' && !photo.importId && (checkInId === null || climb !== undefined);
    const wasPublic = (status === 'visible' || wasOnItsWay) && !climb?.details?.keptPrivate;

    return {
      id,
      routeId,
      width,
      height,
      keptPrivate: !wasPublic,
      climb: climb?.exportedId ? { id: climb.exportedId, date: climb.date } : undefined,
    };
  });
}

type Climb = Pick<CheckIn, 'id' | 'routeId'> &
  Partial<Pick<CheckIn, 'keptPrivate'>> & { mark: string; date: KnownDate };

function climbsOf(logged: readonly CheckIn[], batches: ImportBatch[]): Climb[] {
  const added = batches.flatMap(({ checkIns }) => checkIns);

  return [...added, ...logged].map(({ datePrecision = 'day', ...climb }) => ({
    ...climb,
    id: ('tickId' in climb && climb.tickId) || climb.id,
    mark: markOf(climb.id),
    date: knownDate({ date: climb.date, datePrecision }),
  }));
}

function overlap(a: KnownDate, b: KnownDate): boolean {
  return a === b || (a !== '' && b !== '' && (a.startsWith(b) || b.startsWith(a)));
}

/** Gives each photo the check-in that its climb now is, if that has room for it. */
export function withCheckIns(
  photos: FreshPhoto[],
  logbook: { checkIns: readonly CheckIn[]; photos: readonly Photo[]; batches: ImportBatch[] },
): (Omit<FreshPhoto, 'climb'> & Pick<Photo, 'checkInId'>)[] {
  const byRoute = new Map<string, Climb[]>();
  for (const climb of climbsOf(logbook.checkIns, logbook.batches)) {
    append(byRoute, climb.routeId, climb);
  }

  const photosOf = new Map<string | null, string[]>();
  for (const { id, checkInId } of logbook.photos) append(photosOf, checkInId, id);

  return photos.map(({ climb, ...photo }) => {
    const onRoute = byRoute.get(photo.routeId) ?? [];
    const its =
      climb &&
      (onRoute.find(({ mark }) => mark === markOf(climb.id)) ??
        onRoute.find(({ date }) => overlap(date, climb.date)));

    const hasRoom = its && (photosOf.get(its.id)?.length ?? 0) < PHOTOS_PER_CHECK_IN;
    if (hasRoom) append(photosOf, its.id, photo.id);

    return {
      ...photo,
      checkInId: hasRoom ? its.id : null,
      keptPrivate: photo.keptPrivate || its?.keptPrivate === true,
    };
  });
}
