import { CORRECTION_NOTE_MAX } from '@cengia/core/corrections';
import type { Spot } from '@cengia/core/distance';
import { blankableText } from '@cengia/core/fields';
import { oncePer } from '@cengia/core/memo';
import {
  type EditableFacts,
  editableFactsSchema,
  europeanSpotSchema,
  GRADES,
} from '@cengia/core/routes';
import { readMetres, readMinutes, readSpot } from '@cengia/core/typed';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { requiredField, typedField } from '@/src/utils/typedField';

import {
  closureFields,
  type ClosureTerms,
  dayFromFields,
  dayTopFields,
  listField,
  seasonFields,
  wayDownFields,
} from './groupedFields';
import type { RouteFormValues } from './values';

/** The form takes each pair of these in one field. */
const DEGREES = {
  lat: true,
  lng: true,
  parkingLat: true,
  parkingLng: true,
  exitLat: true,
  exitLng: true,
} as const;

/** The form once each field has been read by itself. */
interface ReadFields extends Omit<EditableFacts, keyof typeof DEGREES | 'closure'> {
  position: Spot;
  parking: Spot | null;
  exit: Spot | null;
  closure: ClosureTerms | null;
  note: string | null;
}

const facts = editableFactsSchema.shape;

export function readInEurope(text: string): Spot | undefined {
  return europeanSpotSchema.safeParse(readSpot(text)).data;
}

/** Reads what was typed, and holds it to the server's own limits. */
export const fieldsSchema = oncePer((t: TFunction): z.ZodType<ReadFields, RouteFormValues> => {
  const metres = typedField(readMetres, t('routeForm.fault.metres'));
  const minutes = typedField(readMinutes, t('routeForm.fault.minutes'));
  const spotOrBlank = typedField(readInEurope, t('routeForm.fault.spot'));

  return editableFactsSchema.omit(DEGREES).extend({
    altNames: listField(t, facts.altNames),
    position: requiredField(readInEurope, t('routeForm.fault.spot')),
    country: requiredField(
      (text) => facts.country.safeParse(text).data,
      t('routeForm.fault.country'),
    ),
    durationMin: minutes.pipe(facts.durationMin),
    gainM: metres.pipe(facts.gainM),
    lengthM: metres.pipe(facts.lengthM),
    altMinM: metres.pipe(facts.altMinM),
    altMaxM: metres.pipe(facts.altMaxM),
    difficulty: facts.difficulty.nullable().pipe(z.literal(GRADES, t('routeForm.fault.grade'))),
    parking: spotOrBlank,
    exit: spotOrBlank,
    startAltM: metres.pipe(facts.startAltM),
    exitAltM: metres.pipe(facts.exitAltM),
    approachMin: minutes.pipe(facts.approachMin),
    approachLengthM: metres.pipe(facts.approachLengthM),
    approachAscentM: metres.pipe(facts.approachAscentM),
    descentMin: minutes.pipe(facts.descentMin),
    dayMin: minutes.pipe(facts.dayMin),
    dayAscentM: metres.pipe(facts.dayAscentM),
    dayFrom: dayFromFields(t),
    dayTop: dayTopFields(t),
    wayDown: wayDownFields(t),
    season: seasonFields(t),
    trails: listField(t, facts.trails),
    closure: closureFields(t),
    note: blankableText(CORRECTION_NOTE_MAX),
  });
});
