// Facts that take several fields. With all of them blank, the fact is not recorded.
import { type Closure, type EditableFacts, editableFactsSchema } from '@cengia/core/routes';
import { readDayOfYear, readMetres } from '@cengia/core/typed';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { requiredField, typedField } from '@/src/utils/typedField';

import type { ClosureValues, RouteFormValues } from './values';

export type ClosureTerms = Omit<Closure, 'checkedOn'> & Pick<ClosureValues, 'checkedToday'>;

type Group<Name extends keyof EditableFacts & keyof RouteFormValues> = z.ZodType<
  EditableFacts[Name],
  RouteFormValues[Name]
>;

const facts = editableFactsSchema.shape;

/** Entries that commas or semicolons part. */
export function listField(t: TFunction, schema: z.ZodType<string[]>): z.ZodType<string[], string> {
  return requiredField(
    (text) => schema.safeParse(text.split(/[,;]/).filter((entry) => entry.trim())).data,
    t('routeForm.fault.list'),
  );
}

function namedHeight(t: TFunction): {
  name: typeof facts.hut;
  altM: z.ZodType<number | null, string>;
} {
  const metres = typedField(readMetres, t('routeForm.fault.metres'));

  return { name: facts.hut, altM: metres.pipe(facts.altMaxM) };
}

export function dayFromFields(t: TFunction): Group<'dayFrom'> {
  return z
    .object({ kind: facts.dayFrom.unwrap().shape.kind.nullable(), ...namedHeight(t) })
    .transform(({ kind, ...place }) => kind && { kind, ...place });
}

export function dayTopFields(t: TFunction): Group<'dayTop'> {
  return z
    .object(namedHeight(t))
    .refine(({ name, altM }) => name === null || altM !== null, {
      path: ['altM'],
      message: t('routeForm.fault.metres'),
    })
    .transform(({ name, altM }) => (altM === null ? null : { name, altM }));
}

export function wayDownFields(t: TFunction): Group<'wayDown'> {
  const list = listField(t, facts.trails);

  return z
    .object({ how: facts.wayDown.unwrap().shape.how, via: list, trails: list })
    .transform((way) => (Object.values(way).flat().length > 0 ? way : null));
}

export function seasonFields(t: TFunction): Group<'season'> {
  const month = facts.season.unwrap().shape.from.nullable();

  return z
    .object({ from: month, until: month })
    .refine(({ from, until }) => !from === !until, t('routeForm.fault.season'))
    .transform(({ from, until }) => (from && until ? { from, until } : null));
}

export function closureFields(t: TFunction): z.ZodType<ClosureTerms | null, ClosureValues> {
  const unread = {
    reason: z.string(),
    from: z.string(),
    until: z.string(),
    checkedToday: z.boolean(),
  };
  const { reason } = facts.closure.unwrap().shape;
  const day = requiredField(readDayOfYear, t('routeForm.fault.day'));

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
