import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Command } from 'commander';
import { index } from 'd3-array';

import { readCatalogue, SHIPPED_CATALOGUE } from '../catalogue';
import { fitWeights } from './fitWeights';
import { describeErrors, estimateAfresh } from './trial';

const LEFT_OUT_EVERY = 3;

function fit({ unreported }: { unreported?: string }): string[] {
  const routes = readCatalogue(SHIPPED_CATALOGUE);
  const leftOut = routes.filter((_, place) => place % LEFT_OUT_EVERY === 0);
  const weights = fitWeights(routes.filter((route) => !leftOut.includes(route)));

  writeFileSync(join(SHIPPED_CATALOGUE, 'weights.json'), `${JSON.stringify(weights, null, 2)}\n`);

  const lines = [
    'On routes left out of the fit, from their reported start:',
    ...describeErrors(leftOut, (route) => estimateAfresh(route, weights)),
  ];

  if (unreported === undefined) return lines;

  const byMapAlone = index(readCatalogue(unreported), ({ listed }) => listed.id);

  return [
    ...lines,
    'On the same routes, by the map alone:',
    ...describeErrors(leftOut, ({ listed }) =>
      estimateAfresh(byMapAlone.get(listed.id) ?? { listed }, weights),
    ),
  ];
}

new Command('npm run survey:fit --')
  .description("Fits the day's estimate to the reported days, and tries it on those left out")
  .option('--unreported <folder>', 'also try it on a copy that was surveyed without its reports')
  .action((options: { unreported?: string }) => console.log(fit(options).join('\n')))
  .parse();
