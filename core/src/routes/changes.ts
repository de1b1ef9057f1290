import { z } from 'zod';

import { blankableText, nameText, recordId, text } from '../fields';
import { closureSchema, GRADES, ROUTE_FEATURES, routeFactsSchema } from './schema';

export const ACCESS_TEXT_MAX = 1000;
export const ALT_NAMES_MAX = 10;
export const CLOSURE_REASON_MAX = 200;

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
const altitude = z.int().min(0).max(4810).nullable();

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
  features: z.array(z.enum(ROUTE_FEATURES)).overwrite((features) => [...new Set(features)]),
  parkingLat: latitude.nullable(),
  parkingLng: longitude.nullable(),
  access: blankableText(ACCESS_TEXT_MAX),
  trailhead: place,
  trails: z.array(nameText(1, NAME_MAX)).max(10),
  startsAt: place,
  endsAt: place,
  hut: place,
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
