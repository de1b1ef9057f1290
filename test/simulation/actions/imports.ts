import { isTick } from '@cengia/core/checkins';
import { importBatchSchema } from '@cengia/core/imports';

import { type Area, onSome, someRoute } from './area';

const AUGUST = { date: '2016-08-01', datePrecision: 'month' };
const DATES = [AUGUST, { date: '2025-07-12', datePrecision: 'day' }, { date: '2025-01-01' }];

export const imports: Area = {
  actions: {
    createImport: {
      make: async ({ dice, draft }) => ({
        id: dice.id(),
        name: dice.text(),
        datedTicks: (await draft.all('checkIn'))
          .filter(isTick)
          .map(({ id, date }) => ({ id, was: date, given: AUGUST.date, filled: [] })),
      }),
    },
    importClimbs: onSome('import', async ({ id: importId, datedTicks }, { dice, draft }) => {
      const tick = await draft.get('checkIn', dice.pick(datedTicks)?.id ?? '');
      const ownRoute = { id: dice.id(), name: dice.text() };

      const batch = importBatchSchema.parse({
        checkIns: [
          { id: dice.id(), routeId: someRoute(dice), note: dice.text(), ...dice.pick(DATES) },
          ...(tick ? [{ id: dice.id(), routeId: tick.routeId, tickId: tick.id, ...AUGUST }] : []),
        ],
        ownRoutes: [ownRoute],
        ownClimbs: [{ id: dice.id(), ownRouteId: ownRoute.id, ...AUGUST }],
      });

      return { ...batch, importId, part: dice.below(1_000_000) };
    }),
    undoImport: onSome('import', ({ id }, { dice }) => (dice.oneIn(2) ? { id } : undefined)),
  },

  records: {
    import: { chosen: ({ id, name, datedTicks }) => [id, name, datedTicks] },
  },
};
