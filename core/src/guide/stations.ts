import type { RouteFacts } from '../routes';
import { topOf } from './figures';
import { stageOfTop, stagesOf } from './stages';

/** The slope that is drawn where no height gives one. */
const METRES_A_MINUTE = 3;

/** No source says when the top is reached, so it is drawn this far into its stage. */
const SHARE_TO_THE_TOP = 0.3;

export interface Station {
  name: 'from' | 'start' | 'exit' | 'top' | 'to';
  minute: number;
  /** Null where no source gives it. */
  altM: number | null;
  /** The height to draw it at, which is a guess where `altM` is null. Never write it. */
  drawnM: number;
}

/** `nearM` is a recorded height that the place cannot be far from. */
type Recorded = Omit<Station, 'drawnM'> & { nearM?: number | null };

function guessHeight(minute: number, climb: Recorded[]): number {
  const known = climb.flatMap((each) => {
    const altM = each.altM ?? each.nearM ?? null;

    return altM === null ? [] : { minute: each.minute, altM };
  });

  const before = known.filter((each) => each.minute <= minute).at(-1);
  const after = known.find((each) => each.minute > minute);

  const base = before ?? after ?? { minute: 0, altM: 0 };
  const slope =
    before && after ? (after.altM - before.altM) / (after.minute - before.minute) : METRES_A_MINUTE;

  return base.altM + slope * (minute - base.minute);
}

/** The day's places in their order. Null unless each stage has a time. */
export function stationsOf(route: RouteFacts): Station[] | null {
  const [approach, ferrata, back] = stagesOf(route).map(({ time }) => time?.minutes);
  if (!approach || !ferrata || !back) return null;

  const exit = approach + ferrata;
  const climb: Recorded[] = [
    { name: 'from', minute: 0, altM: route.dayFrom?.altM ?? null },
    { name: 'start', minute: approach, altM: route.startAltM, nearM: route.altMinM },
    { name: 'exit', minute: exit, altM: route.exitAltM, nearM: route.altMaxM },
  ];

  const stage = stageOfTop(route);
  const top = { name: 'top', altM: topOf(route)?.altM ?? null } as const;
  if (stage === 'ferrata') climb.splice(2, 0, { ...top, minute: approach + ferrata / 2 });
  if (stage === 'back') climb.push({ ...top, minute: exit + back * SHARE_TO_THE_TOP });

  // No guess may rise above the top.
  const stations = climb.map((station) => ({
    ...station,
    drawnM: station.altM ?? Math.min(guessHeight(station.minute, climb), top.altM ?? Infinity),
  }));

  const heights = stations.map(({ drawnM }) => drawnM);
  const drawnM = route.dayTo ? Math.min(...heights) : Number(heights[0]);

  return [...stations, { name: 'to', minute: exit + back, altM: null, drawnM }];
}
