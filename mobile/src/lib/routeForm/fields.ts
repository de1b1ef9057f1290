import { CORRECTION_NOTE_MAX } from '@cengia/core/corrections';
import { blankableText } from '@cengia/core/fields';
import {
  type Closure,
  type EditableFacts,
  editableFactsSchema,
  europeanSpotSchema,
  GRADES,
  readDayOfYear,
  readMetres,
  readMinutes,
  readSpot,
} from '@cengia/core/routes';
import type { Spot } from '@cengia/core/search';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { ClosureValues, RouteFormValues } from './values';

type Reader<Value> = (text: string) => Value | undefined;

export type ClosureTerms = Omit<Closure, 'checkedOn'> & Pick<ClosureValues, 'checkedToday'>;

/** The form once each field has been read by itself. */
export interface ReadFields extends Omit<
  EditableFacts,
  'lat' | 'lng' | 'parkingLat' | 'parkingLng' | 'closure'
> {
  position: Spot;
  parking: Spot | null;
  closure: ClosureTerms | null;
  note: string | null;
}

const facts = editableFactsSchema.shape;

function typed<Value>(read: Reader<Value>, message: string): z.ZodType<Value, string> {
  return z.string().transform((input, { issues }) => {
    const value = read(input);
    if (value !== undefined) return value;

    issues.push({ code: 'custom', input, message });

    return z.NEVER;
  });
}

function orBlank<Value>(read: Reader<Value>): Reader<Value | null> {
  return (text) => (text.trim() === '' ? null : read(text));
}

function listOf(schema: z.ZodType<string[]>): Reader<string[]> {
  return (text) => schema.safeParse(text.split(/[,;]/).filter((entry) => entry.trim())).data;
}

function closureFields(t: TFunction): z.ZodType<ClosureTerms | null, ClosureValues> {
  const unread = {
    reason: z.string(),
    from: z.string(),
    until: z.string(),
    checkedToday: z.boolean(),
  };
  const { reason } = facts.closure.unwrap().shape;
  const day = typed(readDayOfYear, t('routeForm.fault.day'));

  return z
    .discriminatedUnion('kind', [
      z.object({ ...unread, kind: z.literal('none') }),
      z.object({ ...unread, kind: z.literal('lasting'), reason }),
      z.object({ ...unread, kind: z.literal('yearly'), reason, from: day, until: day }),
    ])
    .transform(({ kind, from, until, ...terms }) => {
      if (kind === 'none') return null;

      return kind === 'yearly' ? { ...terms, from, until } : terms;
    });
}

/** Reads what was typed, and holds it to the server's own limits. */
export function fieldsSchema(t: TFunction): z.ZodType<ReadFields, RouteFormValues> {
  const metres = typed(orBlank(readMetres), t('routeForm.fault.metres'));
  const minutes = typed(orBlank(readMinutes), t('routeForm.fault.minutes'));
  const readInEurope: Reader<Spot> = (text) => europeanSpotSchema.safeParse(readSpot(text)).data;

  return editableFactsSchema
    .omit({ lat: true, lng: true, parkingLat: true, parkingLng: true })
    .extend({
      altNames: typed(listOf(facts.altNames), t('routeForm.fault.list')),
      position: typed(readInEurope, t('routeForm.fault.spot')),
      country: typed((text) => facts.country.safeParse(text).data, t('routeForm.fault.country')),
      durationMin: minutes.pipe(facts.durationMin),
      gainM: metres.pipe(facts.gainM),
      lengthM: metres.pipe(facts.lengthM),
      altMinM: metres.pipe(facts.altMinM),
      altMaxM: metres.pipe(facts.altMaxM),
      difficulty: facts.difficulty.nullable().pipe(z.literal(GRADES, t('routeForm.fault.grade'))),
      parking: typed(orBlank(readInEurope), t('routeForm.fault.spot')),
      trails: typed(listOf(facts.trails), t('routeForm.fault.list')),
      closure: closureFields(t),
      note: blankableText(CORRECTION_NOTE_MAX),
    });
}
