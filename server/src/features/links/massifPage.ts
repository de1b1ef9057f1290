import { linkPaths } from '@cengia/core/links';
import { massifNames } from '@cengia/core/massifs';
import { routesPerGrade } from '@cengia/core/scores';
import { sortRoutes } from '@cengia/core/search';
import { massifFigures, regionsText } from '@cengia/core/wording';

import { found } from '../../http/refusal';
import { massifsLike } from './massifs';
import { inApp, inOneLine, type LinkPage } from './page';
import { rowOf } from './routeRows';

export const massifPage: LinkPage = (ctx, reader, id) => {
  const { t, format, words } = reader;
  const massif = found(massifsLike(ctx, id).byId.get(id));
  const { routes } = massif;
  const [name] = massifNames(massif, format.locale);
  const regions = regionsText(routes);

  const rows = sortRoutes(routes, 'grade').map((route) => ({
    ...rowOf(ctx, reader, route),
    place: route.municipality ?? route.region,
  }));

  return {
    template: 'massif',
    title: name,
    description: inOneLine(words.routeCount(routes.length), regions),
    searchable: true,
    content: {
      appUrl: inApp(linkPaths.massif(massif.id)),
      regions,
      figures: massifFigures(t, format, routes),
      grades: routesPerGrade(routes),
      rows,
    },
  };
};
