// Whether a way between a ferrata's ends was the ferrata, or a path, a lift or a road near it.
import { MINUTE_MS } from '../../daylight';
import { type Stride, stridesOf, type Trace } from '../trace';
import { type Cable, detourTo } from './cable';

type Likeness = 'same' | 'similar' | 'other';

const STRIDE_M = 40;
const SPELL_MS = 8 * MINUTE_MS;

/** Above these, in metres a second, people are walking and not climbing; or riding. */
const CLIMBING_SPEED = 0.3;
const CABLED_PATH_SPEED = 0.6;
const WALKING_SPEED = 0.9;
const RIDING_SPEED = 2.2;

/** Of the guide's time. Someone quicker may be a strong climber, or on a path beside the cable. */
const BRISK_SHARE = 0.6;

/** The signposts' pace on a path. Guides give nine ferratas in ten about twice that time, or more. */
const WALKED_M_AN_HOUR = { along: 4500, up: 640 };
const SLOWER_THAN_WALKING = 1.4;

/** Upwards. The fastest climbers gain about 1,800 m in an hour. */
const RIDING_RISE_SPEED = 0.6;

function within(value: number, same: number, similar: number): Likeness {
  if (value > similar) return 'other';

  // What is not known, which is NaN here, leaves a doubt.
  return value <= same ? 'same' : 'similar';
}

function greatest(values: number[]): number {
  return values.reduce((most, value) => Math.max(most, value), 0);
}

/** The median, so that a picnic does not make a walk look like a climb. NaN without times. */
function speedOf(strides: Stride[]): number {
  const speeds = strides.map(({ metres, seconds }) => metres / seconds).sort((a, b) => a - b);

  return speeds[Math.floor(speeds.length / 2)] ?? NaN;
}

/** The mean position of every few minutes. A wall's echoes move a fix about faster than people climb. */
function steadied(way: Trace): Trace {
  const spells: Trace[] = [];

  for (const step of way) {
    const spell = spells.at(-1);
    const isSameSpell = Math.abs(step.timeMs - Number(spell?.[0]?.timeMs)) < SPELL_MS;

    if (isSameSpell) spell?.push(step);
    else spells.push([step]);
  }

  const middles = spells.flatMap((spell) => {
    const mean = (axis: 'lat' | 'lng' | 'timeMs'): number =>
      spell.reduce((sum, step) => sum + step[axis], 0) / spell.length;

    return spell
      .slice(0, 1)
      .map((step) => ({ ...step, lat: mean('lat'), lng: mean('lng'), timeMs: mean('timeMs') }));
  });

  return [...way.slice(0, 1), ...middles, ...way.slice(-1)];
}

function steadyStridesOf(way: Trace): Stride[] {
  return stridesOf(steadied(way), STRIDE_M);
}

function secondsOf(way: Trace): number {
  return Math.abs(Number(way.at(-1)?.timeMs) - Number(way[0]?.timeMs)) / 1000;
}

export function paceLikeness(way: Trace, isWalked: boolean): Likeness {
  const speed = speedOf(steadyStridesOf(way));

  return isWalked
    ? within(speed, CABLED_PATH_SPEED, RIDING_SPEED)
    : within(speed, CLIMBING_SPEED, WALKING_SPEED);
}

/** From above, the foot of a short wall is as near to its exit as a receiver is wrong. */
function riseLikeness(way: Trace, { riseM, spanM }: Cable): Likeness {
  const [first, last] = [way[0], way.at(-1)];
  const gainedM = (last?.heightM ?? NaN) - (first?.heightM ?? NaN);
  if (gainedM > 50 && gainedM / secondsOf(way) > RIDING_RISE_SPEED) return 'other';

  if (riseM === null || Number.isNaN(gainedM)) return spanM < 100 ? 'similar' : 'same';

  const sizeM = Math.abs(riseM);
  if (spanM < 60 && sizeM < 30) return 'similar';

  // Services replace heights with a map's, which flattens cliffs. So only a short wall is ruled out.
  const mostM = spanM < 150 ? 25 + sizeM * 0.6 : Infinity;

  return within(Math.abs(gainedM - riseM), 10 + spanM / 20 + sizeM / 4, mostM);
}

/** Anyone quicker is asked. Where no guide gives a time, it is well over a walker's. */
function leastMinutesOn({ durationMin, lengthM, riseM }: Cable): number {
  if (durationMin !== null) return durationMin * BRISK_SHARE;

  const hours = lengthM / WALKED_M_AN_HOUR.along + Math.max(riseM ?? 0, 0) / WALKED_M_AN_HOUR.up;

  return 60 * hours * SLOWER_THAN_WALKING;
}

export function leastOf(likenesses: Likeness[]): Likeness {
  if (likenesses.includes('other')) return 'other';

  return likenesses.includes('similar') ? 'similar' : 'same';
}

/** A way is the cable only if it is no longer, strays no further, rises alike and is slow. */
export function likenessOf(way: Trace, cable: Cable): Likeness {
  const { lengthM, spanM, isWalked } = cable;
  const walkedM = steadyStridesOf(way).reduce((sum, { metres }) => sum + metres, 0);
  const detourM = greatest(way.map((step) => detourTo(step, cable)));
  const unseenM = greatest(way.map(({ guessedM }) => guessedM));

  return leastOf([
    within(detourM, 80, 150 + lengthM / 10),
    // A fix that wanders makes any way long, so that rules nothing out.
    within(walkedM, 40 + lengthM * 1.2, Infinity),
    within(unseenM, Math.max(30, spanM / 5), Infinity),
    paceLikeness(way, isWalked),
    within(leastMinutesOn(cable), secondsOf(way) / 60, Infinity),
    riseLikeness(way, cable),
  ]);
}
