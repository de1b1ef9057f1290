import { onScale } from '@cengia/core/grades';
import { SKETCH_HEIGHT, sketchDay } from '@cengia/core/guide';
import { linkPaths } from '@cengia/core/links';
import { parkingOf, type Route } from '@cengia/core/routes';
import {
  cautionTags,
  dayFigures,
  FACTS_OF_THE_PAGE,
  factsByOrigin,
  featureTags,
  ferrataFigures,
  ferrataText,
  sourcesText,
  stagesText,
  startText,
  wayDownText,
} from '@cengia/core/wording';

import type { Context } from '../../context';
import { found } from '../../http/refusal';
import { currentRouteId } from '../routes/queries';
import { massifsLike } from './massifs';
import { inApp, inOneLine, type LinkPage } from './page';
import type { Reader } from './reader';
import { dayWarningsOf, othersOfTheDay, rowOf, shownRoute, warningsOf } from './routeRows';

/** Inside a card on a usual phone. The browser scales it to any other. */
const SKETCH_WIDTH = 328;

/** Up the mountain and down again. */
function directionsOf({ t, format }: Reader, route: Route): object[] {
  const { access, lat, lng } = route;
  const parking = parkingOf(route);
  const parkingName = route.parkingName ?? t('facts.parkingLat');

  return [
    {
      icon: 'walker',
      title: t('directions.step.start'),
      text: startText(t, format, route),
      spot: parking && { ...parking, icon: 'parking', label: parkingName },
    },
    ...(access ? [{ icon: 'moderator', title: t('directions.step.moderator'), text: access }] : []),
    {
      icon: 'ascent',
      title: t('directions.step.ferrata'),
      figures: ferrataFigures(t, format, route),
      text: ferrataText(t, format, route),
      spot: route.startKnown && { lat, lng, icon: 'pin', label: t('directions.startPin') },
    },
    { icon: 'descent', title: t('directions.step.down'), text: wayDownText(t, route) },
  ];
}

/** A retired route is in no massif, though it may name one. */
function massifPathOf(ctx: Context, route: Route): string | undefined {
  const massif = massifsLike(ctx, route.massif ?? '').byRouteId.get(route.id);

  return massif && linkPaths.massif(massif.id);
}

/** The figures of their own days would only mislead here. */
function otherRows(ctx: Context, reader: Reader, route: Route): object[] {
  return othersOfTheDay(ctx, route).map((other) => ({
    ...rowOf(ctx, reader, { ...other, dayTakes: [] }),
    place: reader.t(`route.grade.k${other.difficulty}`),
    facts: [],
  }));
}

export const routePage: LinkPage = (ctx, reader, id) => {
  const { t, format } = reader;
  const route = found(shownRoute(ctx, currentRouteId(ctx, id)));
  const brief = rowOf(ctx, reader, route);
  const sketch = sketchDay(route, SKETCH_WIDTH);

  return {
    template: 'route',
    title: route.name,
    description: inOneLine(
      ...brief.warnings.map(({ title }) => title),
      `K${route.difficulty}`,
      brief.facts.find(({ kind }) => kind === 'time')?.text ?? null,
      route.massif,
      route.region,
    ),
    searchable: true,
    content: {
      appUrl: inApp(brief.path),
      route,
      massifPath: massifPathOf(ctx, route),
      warnings: warningsOf(ctx, reader, route),
      dayWarnings: dayWarningsOf(ctx, reader, route),
      otherScales: { italian: onScale(route, 'italian'), letters: onScale(route, 'austrian') },
      figures: dayFigures(t, format, route),
      features: featureTags(t, format, route),
      cautions: cautionTags(t, route),
      day: stagesText(t, format, route),
      sketch: sketch && { ...sketch, width: SKETCH_WIDTH, height: SKETCH_HEIGHT },
      directions: directionsOf(reader, route),
      others: otherRows(ctx, reader, route),
      sources: sourcesText(t, route),
      origins: factsByOrigin(t, route, FACTS_OF_THE_PAGE),
    },
  };
};
