import { type ClimbDate, isTick } from '@cengia/core/checkins';
import { shiftDay } from '@cengia/core/days';
import { importBatchSchema } from '@cengia/core/imports';

import type { Dice } from '../dice';
import { type Area, onSome, someRoute } from './area';

/** Seldom the same twice: only the server passes over a day that is logged, and no `apply` shows it. */
function someDay(dice: Dice): ClimbDate {
  return { date: shiftDay('1900-01-01', dice.below(40_000)), datePrecision: 'day' };
}

export const imports: Area = {
  actions: {
    createImport: {
      make: async ({ dice, draft }) => ({
        id: dice.id(),
        name: dice.text(),
        datedTicks: (await draft.all('checkIn'))
          .filter(isTick)
          .map(({ id, date }) => ({ id, was: date, given: someDay(dice).date, filled: {} })),
      }),
    },
    importClimbs: {
      skipsWhatIsThere: () => true,
      ...onSome('import', async ({ id: importId, datedTicks }, { dice, draft }) => {
        const { id: tickId = '', given: date } = dice.pick(datedTicks) ?? {};
        const { routeId } = (await draft.get('checkIn', tickId)) ?? {};
        const ownRoute = { id: dice.id(), name: dice.text() };

        const batch = importBatchSchema.parse({
          checkIns: [
            { id: dice.id(), routeId: someRoute(dice), note: dice.text(), ...someDay(dice) },
            ...(routeId ? [{ id: dice.id(), routeId, tickId, date, datePrecision: 'day' }] : []),
          ],
          ownRoutes: [ownRoute],
          ownClimbs: [{ id: dice.id(), ownRouteId: ownRoute.id, ...someDay(dice) }],
        });

        return { ...batch, importId, part: dice.below(1_000_000) };
      }),
    },
    undoImport: onSome('import', ({ id }, { dice }) => (dice.oneIn(2) ? { id } : undefined)),
  },

  records: {
    import: { chosen: ({ id, name, datedTicks }) => [id, name, datedTicks] },
  },
};
