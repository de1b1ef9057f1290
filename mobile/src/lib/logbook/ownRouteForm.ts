import { type OwnRouteForm, ownRouteFormSchema } from '@cengia/core/ownRoutes';
import { readMetres } from '@cengia/core/typed';
import type { TFunction } from 'i18next';
import type { z } from 'zod';

import { typedField } from '@/src/utils/typedField';

type TypedOwnRoute = Omit<OwnRouteForm, 'gainM' | 'altMaxM'> & Record<'gainM' | 'altMaxM', string>;

export function typedOwnRoute(route: Partial<OwnRouteForm>): TypedOwnRoute {
  const { name = '', place = null, difficulty = null, note = null, proposed = false } = route;
  const figures = { gainM: String(route.gainM ?? ''), altMaxM: String(route.altMaxM ?? '') };

  return { name, place, difficulty, note, proposed, ...figures };
}

export function typedOwnRouteSchema(t: TFunction): z.ZodType<OwnRouteForm, TypedOwnRoute> {
  const metres = typedField(readMetres, t('ownRoutes.notMetres'));
  const { gainM, altMaxM } = ownRouteFormSchema.shape;

  return ownRouteFormSchema.extend({ gainM: metres.pipe(gainM), altMaxM: metres.pipe(altMaxM) });
}
