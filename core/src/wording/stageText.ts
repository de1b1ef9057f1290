import type { TFunction } from 'i18next';

import { type DayStage, originOf, stagesOf } from '../guide';
import { type Route, STAGE_TIMES } from '../routes';
import type { Format } from './format';

export interface StageText {
  name: DayStage['name'];
  label: string;
  time: string;
  /** Its height and its length, as far as they are known. */
  details: string[];
}

function detailsOf(format: Format, { climbM, lengthM }: DayStage): string[] {
  const details: string[] = [];

  if (climbM !== null) details.push((climbM < 0 ? '−' : '+') + format.metres(Math.abs(climbM)));
  // Metres would read as one more height.
  if (lengthM !== null) {
    details.push(`${format.number(lengthM / 1000, lengthM < 100 ? 2 : 1)}\u00A0km`);
  }

  return details;
}

/** The day's stages, and how far to trust their times. Null where only the ferrata's is known. */
export function stagesText(
  t: TFunction,
  format: Format,
  route: Route,
): { stages: StageText[]; caveat: string } | null {
  if (route.approachMin === null && route.descentMin === null) return null;

  const all = stagesOf(route);
  const origins = (['dayMin', ...STAGE_TIMES] as const).map((time) => originOf(route, time));
  const origin = (['estimated', 'edited'] as const).find((each) => origins.includes(each));

  const stages = all.flatMap((stage) => {
    const { name, time } = stage;
    if (!time) return [];

    const label = t(`guide.stage.${name}`);

    return { name, label, time: format.timeOnRoute(time), details: detailsOf(format, stage) };
  });

  return { stages, caveat: t(`guide.times.${origin ?? 'reported'}`) };
}
