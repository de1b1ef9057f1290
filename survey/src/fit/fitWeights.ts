import type { RouteRows, Weights } from '@cengia/core/catalogue';
import { levenbergMarquardt } from 'ml-levenberg-marquardt';

import { estimateAfresh, type Figure } from './trial';

interface Fit {
  figures: Figure[];
  /** The weights to fit, with the rules of thumb that the search begins at. */
  from: Partial<Weights>;
  /** Estimates aim at this multiple of the reports: a day that proves longer does the harm. */
  lean: number;
}

const ASCENT = {
  figures: ['dayAscentM'],
  from: {
    ascentBaseM: 30,
    ascentPerMetreOfRise: 1.1,
    ascentPerMetreClimbed: 1,
    ascentPerMetreOnward: 0.8,
  },
  lean: 1.1,
} satisfies Fit;

const TIMES = {
  figures: ['dayMin', 'approachMin', 'descentMin'],
  from: {
    approachBaseMin: 5,
    approachPerWalkMin: 1,
    cableMinPerMetreUp: 0.3,
    cableMinPerMetreAlong: 0.02,
    cableMinPerGrade: 10,
    backPerApproachMin: 0.7,
    backPerCableMin: 0.4,
    climbDownPerCableMin: 0.7,
    backMinPerMetreOnward: 0.2,
  },
  lean: 1.15,
} satisfies Fit;

/** Least squares on logarithms, so that an hour counts for more on a short day. */
function fit(routes: RouteRows[], start: Weights, { figures, from, lean }: Fit): Weights {
  const observations = routes
    .flatMap((route) => figures.map((name) => ({ route, name, said: route.reported?.[name] ?? 0 })))
    .filter(({ route, name, said }) => said > 0 && estimateAfresh(route, start)[name]);

  const weightsOf = (values: number[]): Weights => ({
    ...start,
    ...Object.fromEntries(Object.keys(from).map((name, index) => [name, values[index]])),
  });

  function modelFor(values: number[]): (index: number) => number {
    const weights = weightsOf(values);
    const estimates = new Map(routes.map((route) => [route, estimateAfresh(route, weights)]));
    const estimated = observations.map(({ route, name }) => estimates.get(route)?.[name]);

    return (index) => Math.log(estimated[index] ?? 1);
  }

  const initialValues = Object.values(from);

  const { parameterValues } = levenbergMarquardt(
    { x: [...observations.keys()], y: observations.map(({ said }) => Math.log(lean * said)) },
    modelFor,
    {
      initialValues,
      minValues: initialValues.map(() => 0),
      // Estimates are rounded, so a small step would change none of them.
      gradientDifference: initialValues.map((value) => value / 10),
      maxIterations: 15,
    },
  );

  return weightsOf(parameterValues.map((value) => Number(value.toPrecision(3))));
}

/** The ascent comes first, since it sets a least time for the day. */
export function fitWeights(routes: RouteRows[]): Weights {
  const withAscent = fit(routes, { ...ASCENT.from, ...TIMES.from }, ASCENT);

  return fit(routes, withAscent, TIMES);
}
