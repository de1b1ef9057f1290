import { shiftDay } from '@cengia/core/days';
import { ANSWERS, newOutingSchema, type Outing } from '@cengia/core/outings';
import { NOT_BACK_YET } from '@cengia/core/sync';

import { type Action, type Area, type Moment, onSome, someRoute } from './area';

function onOwnOuting<Payload>(
  make: (outing: Outing, moment: Moment) => ReturnType<Action<Payload>['make']>,
): Action<Payload> {
  return onSome('outing', (outing, moment) =>
    outing.organiserId === moment.neighbour.id ? undefined : make(outing, moment),
  );
}

async function someGroupId({ dice, draft }: Moment): Promise<string | null> {
  return dice.pick([null, ...(await draft.all('group'))])?.id ?? null;
}

export const outings: Area = {
  actions: {
    createOuting: {
      make: async (moment) =>
        newOutingSchema.parse({
          id: moment.dice.id(),
          routeIds: [someRoute(moment.dice)],
          date: shiftDay(moment.today, 3),
          groupId: await someGroupId(moment),
        }),
    },
    editOuting: onOwnOuting(async ({ id, date, cancelled }, moment) => ({
      id,
      changes: moment.dice.pick([
        { date: shiftDay(date, 1) },
        { routeIds: [someRoute(moment.dice)] },
        { meetingPlace: moment.dice.pick([null, moment.dice.text()]) },
        { cancelled: !cancelled },
        { groupId: await someGroupId(moment) },
      ]),
    })),
    removeFromOuting: onOwnOuting(({ id }, { neighbour }) => ({
      id,
      userId: neighbour.id,
      name: 'Bea',
    })),
    removeOuting: onOwnOuting(({ id }, { dice }) => (dice.oneIn(2) ? { id } : undefined)),

    joinOuting: {
      make: ({ neighbour: { outing } }) => ({
        outingId: outing.id,
        inviteCode: `${outing.inviteCode}`,
      }),
      // Its organiser is blocked.
      refusals: ['not_found', NOT_BACK_YET],
      barredBy: 'blockMember',
      async result(draft, { outing }) {
        const unanswered = { outingId: outing.id, answer: null, note: null, byLink: true };

        await draft.add('outing', outing.id, outing);
        await draft.add('outingAnswer', outing.id, unanswered);
      },
    },
    answerOuting: onSome('outing', ({ id }, { dice }) => ({
      outingId: id,
      changes: dice.oneIn(2) ? { answer: dice.pick(ANSWERS) } : { note: dice.text() },
    })),
    tickKit: onSome('outing', ({ id }, { dice }) => ({
      outingId: id,
      item: dice.pick(['helmet', 'torch'] as const),
      packed: dice.oneIn(2),
    })),
    leaveOuting: onSome('outing', ({ id, organiserId }, { neighbour }) =>
      organiserId === neighbour.id ? { outingId: id } : undefined,
    ),
  },

  records: {
    outing: {
      chosen: ({ id, routeIds, date, meetingPlace, cancelled, groupId }) => [
        id,
        routeIds,
        date,
        meetingPlace,
        cancelled,
        groupId,
      ],
    },
    outingAnswer: { chosen: ({ outingId, answer, note }) => [outingId, answer, note] },
    kitTick: { chosen: ({ outingId, item, packed }) => [outingId, item, packed] },
  },
};
