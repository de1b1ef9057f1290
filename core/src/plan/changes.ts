import { isSameStage, type StageKey } from './legs';
import type { Plan, PlannedDay } from './schema';
import type { Timetable } from './timetable';

const WALK_OF_HUT = { fromHut: 'approach', toHut: 'back' } as const;

/** Null goes back to the guide's time. Times of stages that the day no longer has are dropped. */
export function withStage({ plan, legs }: Timetable, key: StageKey, minutes: number | null): Plan {
  const { name, routeId, after } = key;
  const stages = plan.stages.filter(
    (stage) => !isSameStage(stage, key) && legs.some((leg) => isSameStage(stage, leg)),
  );
  if (minutes !== null) stages.push({ name, routeId, after, minutes });

  return { ...plan, stages };
}

/** A time that was given for the walk at that end was for another walk, and is dropped. */
export function withHut(plan: Plan, end: keyof typeof WALK_OF_HUT, hut: string | null): Plan {
  if (plan[end] === hut) return plan;

  const stages = plan.stages.filter(({ name }) => name !== WALK_OF_HUT[end]);

  return { ...plan, [end]: hut, stages };
}

/** The day to save. Its start is fixed, so that no corrected guide moves a time that was agreed. */
export function settled({ routeIds, date, plan, start }: Timetable): PlannedDay {
  return { routeIds, date, plan: { ...plan, start } };
}
