import { mergeRows, type RouteRows, type Weights } from '@cengia/core/catalogue';
import type { RouteFacts } from '@cengia/core/routes';
import { mean, median } from 'd3-array';

const FIGURES = ['dayMin', 'dayAscentM', 'approachMin', 'descentMin'] as const;
export type Figure = (typeof FIGURES)[number];

/** What the catalogue would say of a route if its reports gave none of the day's figures. */
export function estimateAfresh(route: RouteRows, weights: Weights): RouteFacts {
  if (!route.reported) return mergeRows(route, weights);

  const { dayMin, dayAscentM, approachMin, durationMin, descentMin, ...reported } = route.reported;

  return mergeRows({ ...route, reported }, weights);
}

function percent(share = 0): string {
  return `${Math.round(100 * share)}%`;
}

/** A line for each figure: how far its estimates fall from the reports. */
export function describeErrors(
  routes: RouteRows[],
  estimate: (route: RouteRows) => RouteFacts,
): string[] {
  return FIGURES.map((name) => {
    const ratios = routes
      .map((route) => (estimate(route)[name] ?? NaN) / (route.reported?.[name] ?? NaN))
      .filter(Number.isFinite);

    return [
      `  ${name}: ${ratios.length} routes`,
      `median error ${percent(median(ratios, (ratio) => Math.abs(ratio - 1)))}`,
      `${percent(mean(ratios, (ratio) => Number(ratio >= 1)))} not short`,
      `${percent(mean(ratios, (ratio) => Number(ratio <= 2 / 3)))} short by a third`,
    ].join(', ');
  });
}
