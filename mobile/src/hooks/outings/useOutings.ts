import { type Outing, type OutingPerson, withoutPerson, withPerson } from '@cengia/core/outings';

import { useAccount } from '@/src/hooks/account/useAccount';
import { useMe, useRecords } from '@/src/hooks/sync/useRecords';
import { useUnsent } from '@/src/hooks/sync/useUnsent';
import { useToday } from '@/src/hooks/time/useToday';
import { kindOf } from '@/src/lib/sync/kinds';

/** Tells whether the member's Going was turned down, because others had taken every place. */
export function useFoundNoPlace(): (outingId: string) => boolean {
  const refused = (useUnsent() ?? [])
    .filter(({ state, error }) => state === 'failed' && error?.code === 'outing_full')
    .map((write) => kindOf(write).target(write.payload));

  return (outingId) => refused.includes(`outingAnswer:${outingId}`);
}

/** The member's outings, earliest first, with their own unsent answer among the people. */
export function useOutings(): Outing[] | undefined {
  const me = useMe();
  const outings = useRecords('outing');
  const answers = useRecords('outingAnswer');
  const foundNoPlace = useFoundNoPlace();
  if (!outings || !answers) return undefined;

  const answerTo = new Map(answers.map((own) => [own.outingId, own]));

  const shown = outings.map((outing) => {
    // Nobody must read "Going" for a place that they did not get.
    if (!me || foundNoPlace(outing.id)) return outing;

    const own = answerTo.get(outing.id);

    return own ? withPerson(outing, { ...own, member: me }) : withoutPerson(outing, me.id);
  });

  return shown.sort((a, b) => (a.date + a.createdAt).localeCompare(b.date + b.createdAt));
}

export function useNextOuting(groupId: string): Outing | undefined {
  const today = useToday();

  return useOutings()?.find(
    (outing) => outing.groupId === groupId && outing.date >= today && !outing.cancelled,
  );
}

/** The member among an outing's people. Undefined for one of its group who has not answered. */
export function useOwnPart({ people }: Outing): OutingPerson | undefined {
  const id = useAccount()?.id;

  return people.find(({ member }) => member.id === id);
}

/** The names of the others who are going. */
export function usePartners(outing: Outing): string[] {
  const own = useOwnPart(outing);

  return outing.people
    .filter((person) => person.answer === 'going' && person !== own)
    .map(({ member }) => member.displayName);
}

/** Its routes that the member's logbook lacks on its day. */
export function useUnlogged({ routeIds, date }: Outing): string[] {
  const checkIns = useRecords('checkIn') ?? [];
  const logged = checkIns.filter((climb) => climb.date === date && climb.datePrecision === 'day');

  return routeIds.filter((id) => logged.every(({ routeId }) => routeId !== id));
}

export function useOrganises({ organiserId }: Outing): boolean {
  return useAccount()?.id === organiserId;
}
