import { conditions } from './conditions';
import { directions } from './directions';
import { facts } from './facts';
import { guide } from './guide';
import { massif } from './massif';
import { origins } from './origins';
import { route } from './route';

/** The words that describe a route, in the app and on the server's pages. */
export const routeAreas = { conditions, directions, facts, guide, massif, origins, route };
