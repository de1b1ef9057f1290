import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Endpoint, Endpoints } from '@cengia/core/api';
import { Validator } from '@seriousme/openapi-schema-validator';
import { expect, it } from 'vitest';

import { serverForTest } from '../../../test/support/serverForTest';

const CORE = join(__dirname, '../../../core/src');

async function readContract(): Promise<Endpoint[]> {
  const modules = await Promise.all(readdirSync(CORE).map((name) => import(join(CORE, name))));

  return modules
    .flatMap((exported: Record<string, Endpoints>) => Object.entries(exported))
    .filter(([name]) => name.endsWith('Api'))
    .flatMap(([, endpoints]) => Object.values(endpoints));
}

it('describes every endpoint of the contract in valid OpenAPI', async () => {
  const { app } = await serverForTest();
  const description = (await app.inject('/openapi.json')).json();
  const contract = await readContract();

  const undescribed = contract.filter(
    ({ method, path }) =>
      !description.paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()],
  );

  expect(contract.length).toBeGreaterThan(50);
  expect(undescribed).toEqual([]);
  expect(description.paths['/media'].post.requestBody.content).toMatchObject({
    'multipart/form-data': { schema: { required: ['routeId', 'file'] } },
  });
  expect(await new Validator().validate(description)).toEqual({ valid: true });
});
