import { bundledRoutes } from '@cengia/core/catalogue';
import type { Route } from '@cengia/core/routes';

import { TRIDENTINA } from './factories';

// Every survey can move a real route's figures, so tests read them here.

type FullyKnown = { [Name in keyof Route]: NonNullable<Route[Name]> };

export const ROUTE_COUNT = bundledRoutes.length;

export const TRIDENTINA_FACTS = bundledRoutes.find(({ id }) => id === TRIDENTINA.id) as FullyKnown;
