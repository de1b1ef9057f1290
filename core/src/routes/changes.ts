import { z } from 'zod';

import { blankableText, nameText, recordId, routeId, text } from '../fields';
import { ASPECTS, CAUTIONS, DAY_STARTS, month, WAYS_DOWN } from './guide';
import { closureSchema, GRADES, ROUTE_FEATURES, routeFactsSchema } from './schema';

export const ACCESS_TEXT_MAX = 1000;
export const ALT_NAMES_MAX = 10;
export const CLOSURE_REASON_MAX = 200;

/** The nearest car park on the map is the survey's guess, so nobody can name it as the start. */
export const STATED_DAY_STARTS = DAY_STARTS.filter((kind) => kind !== 'nearest_parking');

const statedDayStart = z
  .enum(DAY_STARTS)
  .refine(
    (kind) => STATED_DAY_STARTS.some((stated) => stated === kind),
    'Expected a road, a lift or a hut',
  );

const NAME_MAX = 80;

/** Five decimals of a degree are about a metre. */
function degrees(minimum: number, maximum: number): z.ZodNumber {
  return z
    .number()
    .min(minimum)
    .max(maximum)
    .overwrite((value) => Number(value.toFixed(5)));
}

// Europe with its Atlantic islands. An Alpine position given longitude first falls outside.
const latitude = degrees(27, 72);
const longitude = degrees(-32, 45);

export const europeanSpotSchema = z.object({ lat: latitude, lng: longitude });

const place = blankableText(NAME_MAX);
const names = z.array(nameText(1, NAME_MAX)).max(10);
const altitude = z.int().min(0).max(4810).nullable();
const walkMinutes = z.int().min(1).max(1440).nullable();

function setOf<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  return z.array(item).overwrite((items) => [...new Set(items)]);
}

const siteFacts = {
  startKnown: z.boolean(),
  startAltM: altitude,
  exitLat: latitude.nullable(),
  exitLng: longitude.nullable(),
  exitAltM: altitude,
  aspect: z.enum(ASPECTS).nullable(),
};

const dayFacts = {
  dayFrom: z.strictObject({ kind: statedDayStart, name: place, altM: altitude }).nullable(),
  dayTo: place,
  dayTakes: setOf(routeId).max(10),
  dayMin: z.int().min(15).max(2880).nullable(),
  dayAscentM: z.int().min(0).max(5000).nullable(),
  dayTop: z.strictObject({ name: place, altM: altitude.unwrap() }).nullable(),
  parkingName: place,
  approachMin: walkMinutes,
  approachLengthM: z.int().min(0).max(30_000).nullable(),
  approachAscentM: z.int().min(0).max(4000).nullable(),
  descentMin: walkMinutes,
  wayDown: z.strictObject({ how: setOf(z.enum(WAYS_DOWN)), via: names, trails: names }).nullable(),
  season: z.strictObject({ from: month, until: month }).nullable(),
  usesLift: z.boolean().nullable(),
  lift: place,
  earlyExit: z.boolean().nullable(),
  cautions: setOf(z.enum(CAUTIONS)),
};

/** The facts that a moderator can set and a member can suggest, with the values that make sense. */
export const editableFactsSchema = z.strictObject({
  name: nameText(3, NAME_MAX),
  altNames: z.array(nameText(1, NAME_MAX)).max(ALT_NAMES_MAX),
  country: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{2}$/),
  region: nameText(1, NAME_MAX),
  municipality: place,
  massif: place,
  ...europeanSpotSchema.shape,
  difficulty: z.literal(GRADES),
  durationMin: z.int().min(5).max(1440).nullable(),
  gainM: z.int().min(0).max(3000).nullable(),
  lengthM: z.int().min(10).max(30_000).nullable(),
  altMinM: altitude,
  altMaxM: altitude,
  features: setOf(z.enum(ROUTE_FEATURES)),
  parkingLat: latitude.nullable(),
  parkingLng: longitude.nullable(),
  access: blankableText(ACCESS_TEXT_MAX),
  trailhead: place,
  trails: names,
  startsAt: place,
  endsAt: place,
  hut: place,
  ...siteFacts,
  ...dayFacts,
  closure: closureSchema
    .extend({ reason: text(3, CLOSURE_REASON_MAX) })
    .refine(({ from, until }) => !from === !until, 'Give both `from` and `until`, or neither')
    .nullable(),
});
export type EditableFacts = z.infer<typeof editableFactsSchema>;

export const factChangesSchema = editableFactsSchema.partial();
export type FactChanges = z.infer<typeof factChangesSchema>;

const editable = Object.fromEntries(
  editableFactsSchema.keyof().options.map((name) => [name, true]),
);

/** Some of what moderators can change, as a route has it. The limits on new values do not apply. */
export const routeValuesSchema = routeFactsSchema
  .pick(editable as Record<keyof EditableFacts, true>)
  .extend({ retired: z.boolean() })
  .partial();
export type RouteValues = z.infer<typeof routeValuesSchema>;

/** What the route has for each thing that the changes name. */
export function valuesIn<Values extends object>(route: Values, changes: object): Partial<Values> {
  const named = Object.entries(route).filter(([name]) => name in changes);

  return Object.fromEntries(named) as Partial<Values>;
}

/** With `basedOn`, the values that the caller saw, a write does not overwrite any others. */
export const basisSchema = z.object({ basedOn: routeValuesSchema.optional() });

export const routeChangesSchema = factChangesSchema.extend({
  retired: z.boolean().optional(),
  ...basisSchema.shape,
});
export type RouteChanges = z.infer<typeof routeChangesSchema>;

export const newRouteSchema = factChangesSchema
  .required({ name: true, country: true, region: true, lat: true, lng: true, difficulty: true })
  .extend({ id: recordId });
export type NewRoute = z.infer<typeof newRouteSchema>;
